import type { widgets as source } from '../en/widgets';
import type { Translation } from '../translation';

export const widgets: Translation<typeof source> = {
  title: 'Widget pintu',
  summary: 'Buka pintu dari skrin utama anda',
  preview: 'Pratonton widget: {{content}}',
  saved: 'Widget disimpan',
  doors: {
    title: 'Pilih hingga {{limit}} pintu',
    count: '{{chosenCount}}/{{limit}}',
  },
  instructions: {
    title: 'Tambah pada skrin utama',
    hold: { title: 'Sentuh dan tahan', message: 'Gunakan ruang kosong pada skrin utama anda.' },
    ios: { title: 'Ketik Edit, kemudian Tambah Widget', message: 'Cari Serambi dan pilih saiz.' },
    android: { title: 'Ketik Widget', message: 'Cari Serambi dan seret ke tempatnya.' },
    pin: 'Tambah untuk saya',
    pinUnsupported: 'Telefon anda tidak dapat menambahnya dari sini. Ikut langkah yang diberi.',
    security:
      'Sesiapa yang boleh membuka kunci telefon ini boleh membuka pintu ini. Log keluar akan mengosongkan widget.',
  },
  failures: {
    unreachable: 'Tidak dicapai',
    noConnection: 'Tiada talian',
    notAllowed: 'Tiada akses',
    failed: 'Cuba lagi',
  },
  prompts: {
    signedOut: { title: 'Log masuk semula', message: 'Ketik untuk buka Serambi' },
    noDoors: { title: 'Pilih pintu anda', message: 'Ketik untuk sediakan' },
  },
  fieldErrors: {
    door_not_granted:
      'Unit anda tidak lagi boleh menggunakan salah satu pintu ini. Semak dan simpan semula.',
  },
};
