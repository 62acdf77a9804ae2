import type { CallOutcome } from '@serambi/contracts/calls';
import type { PushRequest, PushText } from '../../common/events/domain-events';
import type { CallRecord } from './call-queries';

const ANSWERED_TEXT: PushText = {
  en: { title: 'Intercom call answered', body: 'Someone in your unit took the call.' },
  zh: { title: '对讲呼叫已接听', body: '您的单位已有人接听。' },
  ms: { title: 'Panggilan interkom dijawab', body: 'Seseorang di unit anda telah menjawabnya.' },
};

const PUSH_CONTENTS: Record<CallOutcome, Pick<PushRequest, 'text' | 'urgency'>> = {
  ringing: {
    urgency: 'urgent',
    text: {
      en: { title: 'A visitor is calling', body: 'Tap to see who is at the intercom.' },
      zh: { title: '有访客呼叫', body: '轻触查看对讲机前的访客。' },
      ms: { title: 'Pelawat sedang memanggil', body: 'Ketik untuk melihat siapa di interkom.' },
    },
  },
  missed: {
    urgency: 'normal',
    text: {
      en: { title: 'Missed intercom call', body: 'Tap to see who called.' },
      zh: { title: '未接对讲呼叫', body: '轻触查看是谁呼叫。' },
      ms: {
        title: 'Panggilan interkom terlepas',
        body: 'Ketik untuk melihat siapa yang memanggil.',
      },
    },
  },
  declined: {
    urgency: 'passive',
    text: {
      en: { title: 'Intercom call declined', body: 'Tap to see who called.' },
      zh: { title: '已拒接对讲呼叫', body: '轻触查看是谁呼叫。' },
      ms: {
        title: 'Panggilan interkom ditolak',
        body: 'Ketik untuk melihat siapa yang memanggil.',
      },
    },
  },
  answered: { urgency: 'passive', text: ANSWERED_TEXT },
  door_opened: { urgency: 'passive', text: ANSWERED_TEXT },
};

/** Every push of one call has the same collapse id, so its outcome replaces its ring. */
export function createCallPush({ id, unitId, outcome, expiresAt }: CallRecord): PushRequest {
  return {
    ...PUSH_CONTENTS[outcome],
    ...(outcome === 'ringing' ? { path: '/', expiresAt } : { path: `/activity/${id}` }),
    recipients: { unitId },
    category: 'calls',
    collapseId: `call:${id}`,
  };
}
