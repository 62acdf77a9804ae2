import type { DeniedReason } from '@serambi/contracts/doors';
import type { PassKind } from '@serambi/contracts/passes';
import type { PushText } from '../../../common/events/domain-events';

type Translations = Record<keyof PushText, string>;

const VISIT_TITLE = { en: 'Pass used', zh: '通行证已使用', ms: 'Pas digunakan' };
const REFUSAL_TITLE = {
  en: 'Your visitor can’t get in',
  zh: '您的访客无法进入',
  ms: 'Pelawat anda tidak dapat masuk',
};

function buildPushText(title: Translations, body: Translations): PushText {
  return {
    en: { title: title.en, body: body.en },
    zh: { title: title.zh, body: body.zh },
    ms: { title: title.ms, body: body.ms },
  };
}

export const VISIT_TEXTS: Record<PassKind, PushText> = {
  guest: buildPushText(VISIT_TITLE, {
    en: 'Your visitor has arrived.',
    zh: '您的访客已抵达。',
    ms: 'Pelawat anda telah tiba.',
  }),
  delivery: buildPushText(VISIT_TITLE, {
    en: 'Your delivery has arrived.',
    zh: '您的送货员已抵达。',
    ms: 'Penghantaran anda telah tiba.',
  }),
  group: buildPushText(VISIT_TITLE, {
    en: 'Your party guests are arriving.',
    zh: '您的聚会宾客正陆续抵达。',
    ms: 'Tetamu majlis anda mula tiba.',
  }),
  recurring: buildPushText(VISIT_TITLE, {
    en: 'Your regular visitor has arrived.',
    zh: '您的常客已抵达。',
    ms: 'Pelawat tetap anda telah tiba.',
  }),
};

/** The refusals that the pass's creator can fix. */
export const REFUSAL_TEXTS = {
  not_started: buildPushText(REFUSAL_TITLE, {
    en: 'They arrived before their pass starts. Tap to see the pass.',
    zh: '访客在通行证生效前已抵达。点按查看通行证。',
    ms: 'Mereka tiba sebelum pas bermula. Ketik untuk melihat pas.',
  }),
  expired: buildPushText(REFUSAL_TITLE, {
    en: 'Their pass has expired. Tap to invite them again.',
    zh: '通行证已过期。点按可再次邀请。',
    ms: 'Pas mereka telah tamat tempoh. Ketik untuk menjemput semula.',
  }),
  used_up: buildPushText(REFUSAL_TITLE, {
    en: 'Their pass has no entries left. Tap to add one.',
    zh: '通行证的进入次数已用完。点按可增加次数。',
    ms: 'Pas mereka tiada baki kemasukan. Ketik untuk menambahnya.',
  }),
  pass_paused: buildPushText(REFUSAL_TITLE, {
    en: 'Their pass is paused. Tap to resume it.',
    zh: '通行证已暂停。点按可恢复使用。',
    ms: 'Pas mereka dijeda. Ketik untuk menyambungnya semula.',
  }),
} satisfies Partial<Record<DeniedReason, PushText>>;
