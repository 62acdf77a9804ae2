import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  greeting: {
    morning: '早上好',
    afternoon: '下午好',
    evening: '晚上好',
  },
};
