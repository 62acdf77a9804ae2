import type { VisitorTexts } from './en';

export const ms: VisitorTexts = {
  locale: 'ms-SG',
  languageName: 'Melayu',
  languageLabel: 'Bahasa',
  title: 'Pas pelawat',
  description: 'Buka pautan ini untuk melihat pas pelawat anda.',
  delivery: 'Penghantaran',
  qrLabel: 'Kod QR untuk pas ini',
  shortCodeLabel: 'Atau beritahu pengawal',
  validLabel: 'Sah (waktu Singapura)',
  entriesLabel: 'Baki masuk',
  repeatsLabel: 'Berulang',
  everyDay: 'Setiap hari',
  addressLabel: 'Destinasi',
  plateLabel: 'Kenderaan',
  saveImage: 'Simpan imej',
  addToCalendar: 'Tambah ke kalendar',
  privacyContactLabel: 'Pegawai perlindungan data',
  formatEntries: (remaining, total) => `${remaining} daripada ${total}`,
  formatUntil: (date) => `Hingga ${date}`,
  formatEventTitle: (estateName) => `Lawatan ke ${estateName}`,
  formatPrivacy: (dayCount) =>
    `Pihak pengurusan merekodkan nama, nombor plat dan waktu masuk anda untuk mengurus akses. Nama dan nombor plat anda dipadamkan ${dayCount} hari selepas pas ini tamat.`,
  openStates: {
    active: { label: 'Aktif', hint: 'Tunjukkan kod ini kepada pengimbas atau pengawal' },
    scheduled: { label: 'Akan datang', hint: 'Kod ini sah mulai waktu di bawah' },
    visiting: { label: 'Telah tiba', hint: 'Gunakan kod ini di lobi dan lif juga' },
    used_today: {
      label: 'Digunakan hari ini',
      hint: 'Kod ini sah semula pada hari lawatan seterusnya',
    },
    on_hold: {
      label: 'Ditangguhkan',
      hint: 'Pas ini tidak boleh digunakan sekarang. Hubungi tuan rumah anda.',
    },
  },
  endedStates: {
    expired: {
      label: 'Pas ini telah tamat tempoh',
      hint: 'Minta tuan rumah anda menghantar pas baharu.',
    },
    revoked: {
      label: 'Pas ini telah dibatalkan',
      hint: 'Jika anda masih mahu melawat, minta pas baharu daripada tuan rumah.',
    },
    used_up: {
      label: 'Pas ini telah digunakan',
      hint: 'Tiada baki kemasukan. Hubungi tuan rumah jika anda perlu masuk semula.',
    },
    unknown: {
      label: 'Pautan ini tidak sah',
      hint: 'Pautan mungkin tidak lengkap atau telah diganti. Minta pautan terkini daripada tuan rumah.',
    },
  },
};
