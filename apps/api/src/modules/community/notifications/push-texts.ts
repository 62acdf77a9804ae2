import type { PushSettings } from '@serambi/contracts/community';
import type { PushText } from '../../../common/events/domain-events';

export type PushTopic = keyof PushSettings | 'moderation';

export const PUSH_TEXTS: Record<PushTopic, PushText> = {
  messages: {
    en: { title: 'New message', body: 'A neighbour sent you a message.' },
    zh: { title: '新消息', body: '有邻居给您发了消息。' },
    ms: { title: 'Mesej baharu', body: 'Seorang jiran menghantar mesej kepada anda.' },
  },
  replies: {
    en: { title: 'New reply', body: 'A neighbour replied to you in Community.' },
    zh: { title: '新回复', body: '有邻居在社区回复了您。' },
    ms: { title: 'Balasan baharu', body: 'Seorang jiran membalas anda di Komuniti.' },
  },
  savedSearches: {
    en: { title: 'New in the market', body: 'A new listing matches one of your alerts.' },
    zh: { title: '市集上新', body: '有新物品符合您设置的提醒。' },
    ms: { title: 'Baharu di pasar', body: 'Iklan baharu sepadan dengan makluman anda.' },
  },
  moderation: {
    en: { title: 'Community review', body: 'Management has reviewed something you shared.' },
    zh: { title: '社区审核', body: '管理处已审核您发布的内容。' },
    ms: { title: 'Semakan Komuniti', body: 'Pihak pengurusan telah menyemak kiriman anda.' },
  },
};
