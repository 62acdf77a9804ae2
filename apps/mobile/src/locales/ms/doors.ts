import type { doors as source } from '../en/doors';
import type { Translation } from '../translation';

export const doors: Translation<typeof source> = {
  states: {
    ready: 'Buka pintu',
    opening: 'Membuka…',
    opened: 'Dibuka',
    failed: 'Tidak dibuka',
    offline: 'Luar talian',
    unavailable: 'Tidak tersedia',
  },
  liftStates: {
    ready: 'Buka kunci',
    opening: 'Membuka…',
    opened: 'Kunci dibuka',
  },
  toast: {
    opened: '{{name}} dibuka',
    unlocked: 'Kunci {{name}} dibuka',
    unreachable: 'Pintu tidak dapat dihubungi, hubungi pihak pengurusan',
    expired: 'Sambungan terlalu perlahan, jadi pintu tidak dibuka. Cuba lagi.',
    notAllowed: 'Unit anda tidak lagi boleh menggunakan pintu ini. Hubungi pihak pengurusan.',
    noReply: 'Tiada jawapan. Jika pintu masih tertutup, semak sambungan anda dan cuba lagi.',
  },
  empty: {
    title: 'Belum ada pintu',
    message: 'Minta pihak pengurusan memberi unit anda akses ke pintu yang anda gunakan.',
  },
};
