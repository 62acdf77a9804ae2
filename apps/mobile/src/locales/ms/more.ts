import type { more as source } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof source> = {
  title: 'Lagi',
  account: 'Akaun',
  contacts: {
    title: 'Hubungi',
    call: 'Telefon {{name}}',
    email: 'E-mel {{name}}',
    copied: 'Tiada aplikasi di telefon ini dapat membuka {{address}}, jadi kami telah menyalinnya.',
  },
  comingSoon: 'Akan datang',
  facilities: {
    title: 'Kemudahan',
    message:
      'Tidak lama lagi anda boleh menempah kolam, tempat BBQ, gelanggang dan bilik majlis di sini.',
    meanwhile: 'Buat masa ini, tempah di pejabat pengurusan.',
  },
  fees: {
    title: 'Yuran',
    message:
      'Tidak lama lagi anda boleh membayar yuran melalui PayNow, terus ke akaun kondominium anda, tanpa caj transaksi.',
    meanwhile: 'Buat masa ini, teruskan membayar seperti biasa.',
  },
};
