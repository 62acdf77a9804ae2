import type { activity as source } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof source> = {
  filterLabel: 'Tunjukkan',
  filters: {
    all: 'Semua',
    door: 'Pintu',
    call: 'Panggilan',
    pass: 'Pas',
    guard_log: 'Pengawal',
  },
  empty: {
    all: {
      title: 'Belum ada aktiviti',
      message:
        'Pembukaan pintu, panggilan, pelawat dan penghantaran unit anda akan dipaparkan di sini.',
    },
    door: {
      title: 'Belum ada pintu dibuka',
      message: 'Ketik pintu di Utama untuk membukanya.',
    },
    call: {
      title: 'Belum ada panggilan',
      message: 'Panggilan pelawat melalui interkom akan dipaparkan di sini.',
    },
    pass: {
      title: 'Belum ada pas digunakan',
      message: 'Hantar pas dari tab Pas, dan lihat di sini apabila pelawat anda tiba.',
    },
    guard_log: {
      title: 'Belum ada catatan pengawal',
      message: 'Pelawat dan penghantaran yang dicatat pengawal untuk unit anda dipaparkan di sini.',
    },
  },
  door: {
    opened: {
      you: 'Anda membuka {{door}}',
      named: '{{name}} membuka {{door}}',
      unnamed: '{{door}} telah dibuka',
    },
    unlocked: {
      you: 'Anda membuka kunci {{door}}',
      named: '{{name}} membuka kunci {{door}}',
      unnamed: 'Kunci {{door}} telah dibuka',
    },
    tried: {
      you: 'Anda cuba membuka {{door}}',
      named: '{{name}} cuba membuka {{door}}',
      unnamed: 'Seseorang cuba membuka {{door}}',
    },
  },
  pass: {
    visitor: 'Seorang pelawat',
    delivery: 'Penghantar anda',
    laterDoors: 'Kemudian {{doors}}',
    entered: {
      door: '{{name}} masuk melalui {{door}}',
      lift: '{{name}} menaiki {{door}}',
      guardhouse: '{{name}} dibenarkan masuk oleh pengawal',
    },
    tried: {
      door: '{{name}} cuba masuk melalui {{door}}',
      lift: '{{name}} cuba menaiki {{door}}',
      guardhouse: '{{name}} ditahan di pondok pengawal',
    },
  },
  call: {
    ringing: '{{panel}} sedang memanggil',
    missed: 'Panggilan terlepas dari {{panel}}',
    declined: 'Panggilan dari {{panel}} ditolak',
    answered: {
      you: 'Anda menjawab panggilan dari {{panel}}',
      named: '{{name}} menjawab panggilan dari {{panel}}',
      unnamed: 'Panggilan dari {{panel}} telah dijawab',
    },
    door_opened: {
      you: 'Anda membenarkan pemanggil masuk di {{panel}}',
      named: '{{name}} membenarkan pemanggil masuk di {{panel}}',
      unnamed: 'Pemanggil dibenarkan masuk di {{panel}}',
    },
  },
  guardLog: {
    visitor: 'Pengawal mencatat seorang pelawat',
    delivery: 'Pengawal mencatat satu penghantaran',
  },
  methods: {
    app: 'Melalui aplikasi',
    widget: 'Melalui widget',
    call: 'Semasa panggilan',
    pass: 'Dengan pas',
  },
  reasons: {
    request_expired: 'Sambungan terlalu perlahan',
    unknown_code: 'Pas tidak dikenali',
    revoked: 'Pas telah dibatalkan',
    feature_disabled: 'Ciri ini telah dimatikan',
    resident_not_approved: 'Bukan penghuni yang diluluskan',
    unit_inactive: 'Akses unit anda tidak aktif',
    pass_paused: 'Pas sedang dijeda',
    not_started: 'Pas belum bermula',
    expired: 'Pas telah tamat tempoh',
    door_not_allowed: 'Tiada akses ke pintu ini',
    used_up: 'Tiada baki kemasukan',
    duplicate_scan: 'Pas diimbas dua kali',
    marked_offline: 'Pintu di luar talian',
    agent_absent: 'Pintu tidak dapat dihubungi',
    command_refused: 'Pintu tidak terbuka',
    relay_failed: 'Kunci tidak terbuka',
    ack_timeout: 'Pintu tidak mengesahkan ia terbuka',
  },
  titles: {
    door: 'Pembukaan pintu',
    pass: 'Penggunaan pas',
    call: 'Panggilan interkom',
    guard_log: 'Daripada pengawal',
    unknown: 'Aktiviti',
  },
  fields: {
    when: 'Bila',
    where: 'Di mana',
    who: 'Siapa',
    how: 'Cara',
    problem: 'Masalah',
    answeredBy: 'Dijawab oleh',
    note: 'Catatan pengawal',
  },
  guardhouse: 'Pondok pengawal',
  snapshot: 'Foto pemanggil',
  viewPass: 'Lihat pas',
};
