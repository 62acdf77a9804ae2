import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
  title: 'Akaun',
  version: 'Serambi {{version}}',
  profile: {
    title: 'Profil',
    changePhoto: 'Tukar foto',
    addPhoto: 'Tambah foto',
    photo: 'Foto profil',
    takePhoto: 'Ambil foto',
    choosePhoto: 'Pilih daripada galeri',
    removePhoto: 'Buang foto',
    photoSaved: 'Foto dikemas kini',
    saved: 'Profil disimpan',
    signInDetails: 'Cara anda log masuk',
    mobileHint: 'Untuk menukar nombor, hubungi pihak pengurusan',
  },
  email: {
    title: 'E-mel',
    confirm: 'Sahkan e-mel anda',
    add: 'Tambah e-mel anda',
    confirmed: 'E-mel disahkan',
    message:
      'Setelah e-mel anda disahkan, anda boleh log masuk dengannya selain nombor telefon bimbit.',
    changeMessage:
      'E-mel ini telah disahkan. Untuk menukarnya, masukkan yang baharu dan kami akan menghantar kod.',
  },
  notLoaded: {
    household: 'Isi rumah belum dimuatkan',
    settings: 'Tetapan belum dimuatkan',
    devices: 'Peranti belum dimuatkan',
  },
  unit: {
    title: 'Unit Saya',
    accessStatus: 'Status akses',
    status: {
      active: 'Aktif',
      suspended: 'Digantung',
      pending: 'Menunggu',
    },
    you: 'Anda',
  },
  notifications: {
    title: 'Pemberitahuan',
    blocked: 'Pemberitahuan Serambi dimatikan, jadi anda mungkin terlepas panggilan pelawat.',
    categories: {
      calls: 'Panggilan',
      notices: 'Notis',
      visitorsDeliveries: 'Pelawat dan penghantaran',
      passUsed: 'Pas digunakan',
      community: 'Komuniti',
      account: 'Akaun',
    },
    descriptions: {
      calls: 'Jika dimatikan, panggilan hanya berdering semasa aplikasi dibuka',
      notices: 'Apabila pihak pengurusan menyiarkan notis',
      visitorsDeliveries: 'Apabila pengawal merekodkannya untuk unit anda',
      passUsed: 'Apabila pelawat anda tiba',
    },
  },
  security: {
    title: 'Keselamatan',
    biometric: 'Log masuk cap jari',
    biometricHint: 'Minta cap jari atau wajah apabila Serambi dimulakan',
    biometricPrompt: 'Hidupkan log masuk cap jari',
    notEnrolled: 'Tambah cap jari atau wajah dalam tetapan telefon anda dahulu.',
    notRecognized: 'Tidak dikenali, jadi log masuk cap jari masih dimatikan.',
  },
  devices: {
    current: 'Peranti ini',
    lastSeen: 'Terakhir digunakan: {{time}}',
    showMore: 'Tunjukkan lagi peranti',
    revoke: 'Log keluar peranti lain',
    revokeTitle: 'Log keluar peranti lain?',
    revokeMessage:
      'Aplikasi dan widgetnya berhenti berfungsi pada semua peranti lain sehingga anda log masuk semula di sana.',
    revokeConfirm: 'Log keluar semuanya',
    revoked: 'Peranti lain telah dilog keluar',
  },
  preferences: {
    title: 'Paparan',
    appearance: 'Penampilan',
    language: 'Bahasa',
    system: 'Ikut telefon',
    light: 'Cerah',
    dark: 'Gelap',
  },
  data: {
    title: 'Data anda',
    download: 'Muat turun data saya',
    delete: 'Minta pemadaman data',
    deleteTitle: 'Padam akaun dan data anda?',
    deleteMessage:
      'Akaun anda ditutup serta-merta: anda tidak lagi boleh membuka pintu atau menjawab panggilan, pas anda tidak sah dan siaran Komuniti anda disembunyikan. Data anda dipadam dalam masa 30 hari.',
    deleteAcknowledgement: 'Saya faham ini tidak boleh dibatalkan',
    deleteConfirm: 'Padam data saya',
  },
  signOut: {
    action: 'Log keluar',
    title: 'Log keluar dari telefon ini?',
    message:
      'Ia tidak lagi berdering untuk pelawat atau membuka pintu. Anda memerlukan kod untuk log masuk semula.',
  },
};
