import { ONE_TIME_CODE_MINUTES as MINUTES } from '@serambi/contracts/auth';
import type { Language } from '@serambi/contracts/common';

export function buildCodeMessage(
  code: string,
  language: Language,
): { subject: string; text: string } {
  return {
    en: {
      subject: 'Your Serambi code',
      text: `${code} is your Serambi code. It expires in ${MINUTES} minutes. Do not share it with anyone.`,
    },
    zh: {
      subject: '您的 Serambi 验证码',
      text: `您的 Serambi 验证码是 ${code}，${MINUTES} 分钟内有效。请勿告诉他人。`,
    },
    ms: {
      subject: 'Kod Serambi anda',
      text: `${code} ialah kod Serambi anda. Kod ini sah selama ${MINUTES} minit. Jangan kongsi dengan sesiapa.`,
    },
  }[language];
}
