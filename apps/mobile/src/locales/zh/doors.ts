import type { doors as source } from '../en/doors';
import type { Translation } from '../translation';

export const doors: Translation<typeof source> = {
  states: {
    ready: '轻触开门',
    opening: '正在开门…',
    opened: '已打开',
    failed: '未能打开',
    offline: '离线',
    unavailable: '暂不可用',
  },
  liftStates: {
    ready: '轻触解锁',
    opening: '正在解锁…',
    opened: '已解锁',
  },
  toast: {
    opened: '{{name}} 已打开',
    unlocked: '{{name}} 已解锁',
    unreachable: '无法连接门禁，请联系管理处',
    expired: '网络太慢，门未打开。请重试。',
    notAllowed: '您的单位已无法使用此门，请联系管理处。',
    noReply: '没有响应。如果门仍未打开，请检查网络后重试。',
  },
  empty: {
    title: '暂无可用的门',
    message: '请联系管理处，为您的单位开通门禁。',
  },
};
