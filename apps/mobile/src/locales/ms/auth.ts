import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  welcome: {
    title: 'Pintu pagar anda,\ndi mana jua anda',
    message: 'Buka pintu, lihat siapa yang memanggil, jemput tetamu dan kenali jiran anda.',
    scan: 'Imbas QR kondominium',
    form: 'Daftar dengan borang',
    registered: 'Sudah berdaftar?',
  },
  scan: {
    instruction: 'Halakan kamera ke kod QR Serambi di lobi lif atau surat aluan anda.',
    unknownCode: 'Itu bukan kod QR Serambi bagi kondominium. Cuba yang lain, atau gunakan borang.',
    denied: {
      title: 'Kamera dimatikan untuk Serambi',
      message:
        'Kami menggunakannya di sini hanya untuk membaca kod QR kondominium anda. Anda boleh memilih kondominium dalam borang.',
    },
  },
  signIn: {
    title: 'Log masuk',
    message: 'Kami akan menghantar kod enam digit. Tiada kata laluan untuk diingati.',
    identifier: 'Nombor telefon bimbit atau e-mel',
    sendCode: 'Hantar kod',
    revoked: 'Telefon ini telah dilog keluar. Log masuk semula untuk meneruskan.',
    deleted: 'Akaun anda telah ditutup. Data anda akan dipadam dalam masa 30 hari.',
  },
  biometric: {
    title: 'Selamat kembali',
    message: 'Gunakan cap jari atau wajah anda untuk membuka Serambi.',
    action: 'Log masuk dengan cap jari',
    prompt: 'Log masuk ke Serambi',
    useCode: 'Gunakan kod',
    failed_one: 'Tidak dikenali. {{count}} cubaan lagi.',
    failed_other: 'Tidak dikenali. {{count}} cubaan lagi.',
    exhausted: 'Cap jari anda tidak berjaya. Log masuk dengan kod.',
  },
  code: {
    title: 'Masukkan kod anda',
    sent: 'Kami telah menghantar kod enam digit ke {{destination}}. Ia sah selama 10 minit.',
    emailHint:
      'Tidak sampai? E-mel hanya berfungsi selepas disahkan dalam Serambi. Cuba gunakan nombor telefon bimbit anda.',
    label: 'Kod enam digit',
    resend: 'Hantar kod baharu',
    resent: 'Kod baharu sedang dihantar',
    confirm: 'Sahkan',
  },
  register: {
    title: 'Daftar',
    noAccount:
      'Nombor ini belum mempunyai akaun. Beritahu kami tempat tinggal anda untuk mendaftar.',
    estate: 'Kondominium',
    chooseEstate: 'Pilih kondominium anda',
    searchEstates: 'Cari kondominium',
    noEstates: {
      title: 'Tiada kondominium ditemui',
      message: 'Semak ejaan, atau tanya pejabat pengurusan sama ada mereka menggunakan Serambi.',
    },
    block: 'Blok',
    unitNumber: 'Nombor unit',
    role: 'Saya ialah',
    name: 'Nama penuh',
    mobile: 'Nombor telefon bimbit',
    mobileHint: 'Kami akan menghantar kod SMS untuk mengesahkannya',
    email: 'E-mel',
    submit: 'Hantar untuk kelulusan',
    existingAccount: 'Nombor ini sudah mempunyai akaun, jadi anda telah dilog masuk',
    unitNumberHint: 'Tingkat dan unit, seperti 05-12',
  },
  roles: {
    owner: 'Pemilik',
    tenant: 'Penyewa',
  },
  privacy: {
    summary:
      'Dengan meneruskan, anda bersetuju pihak pengurusan menggunakan butiran ini untuk mengesahkan kediaman anda serta mengendalikan pintu, panggilan, pas dan notis. Butiran disimpan di Singapura dan tidak dijual.',
    accountSummary:
      'Dengan meneruskan, anda bersetuju bahawa pihak pengurusan boleh menggunakan butiran akaun anda untuk mengendalikan pintu, panggilan, pas dan notis. Butiran ini disimpan di Singapura dan tidak akan dijual.',
    readMore: 'Cara data anda digunakan',
    collected: {
      title: 'Apa yang kami kumpul',
      message:
        'Nama, nombor telefon bimbit, e-mel dan unit anda; pembukaan pintu, panggilan dan pas anda; serta apa yang anda kongsi dalam Komuniti. Bukan NRIC anda.',
    },
    access: {
      title: 'Siapa yang melihatnya',
      message:
        'Pihak pengurusan melihat butiran dan rekod akses anda. Isi rumah anda melihat aktiviti unit. Pengawal melihat pelawat yang dijangka, tetapi bukan butiran hubungan anda.',
    },
    retention: {
      title: 'Tempoh simpanan',
      message:
        'Gambar panggilan selama 30 hari, butiran pelawat selama 90 hari selepas pas tamat, dan rekod akses selama 12 bulan, semuanya di Singapura.',
    },
    choices: {
      title: 'Pilihan anda',
      message: 'Anda boleh memuat turun data anda, atau meminta ia dipadam, pada bila-bila masa.',
    },
    contact: 'Pertanyaan tentang data anda',
  },
  pending: {
    pending: {
      title: 'Menunggu kelulusan',
      message:
        'Pihak pengurusan sedang menyemak butiran anda. Pintu, panggilan dan pas tersedia sebaik sahaja anda diluluskan.',
      badge: 'Menunggu',
    },
    rejected: {
      title: 'Tidak diluluskan',
      message:
        'Pihak pengurusan tidak dapat meluluskan butiran ini. Anda boleh membetulkannya dan menghantar semula.',
      badge: 'Ditolak',
    },
    removed: {
      title: 'Akses anda telah tamat',
      message:
        'Pihak pengurusan telah mengeluarkan anda daripada unit ini. Jika anda telah berpindah, atau ini satu kesilapan, anda boleh mendaftar semula.',
      badge: 'Tamat',
    },
    reason: 'Sebab daripada pihak pengurusan',
    registerAgain: 'Daftar semula',
    editDetails: 'Betulkan butiran saya',
    sent: 'Dihantar kepada pihak pengurusan',
  },
  errors: {
    registration_expired: 'Masa telah berlalu, jadi kami perlu mengesahkan nombor anda semula.',
  },
  fieldErrors: {
    invalid_mobile:
      'Masukkan nombor telefon bimbit, seperti 9123 4567. Mulakan nombor asing dengan +',
    invalid_phone: 'Masukkan nombor telefon, seperti 6123 4567',
    invalid_email: 'Masukkan e-mel, seperti nama@example.com',
    invalid_identifier: 'Masukkan nombor telefon bimbit, seperti 9123 4567, atau e-mel',
    invalid_code: 'Kod itu tidak betul. Semak dan cuba lagi',
    code_expired: 'Kod itu tidak lagi sah. Hantar kod baharu',
    code_required: 'Masukkan enam digit itu',
    email_taken: 'Akaun lain sudah menggunakan e-mel ini',
    invalid_block: 'Pilih blok anda',
    block_required: 'Pilih blok anda',
    estateId_required: 'Pilih kondominium anda',
    unitNumber_required: 'Masukkan tingkat dan unit anda, seperti 05-12',
    name_required: 'Masukkan nama penuh anda',
    mobile_required: 'Masukkan nombor telefon bimbit anda',
    email_required: 'Masukkan e-mel anda',
    role_required: 'Pilih pemilik atau penyewa',
    invalid_unit_number: 'Masukkan tingkat dan unit anda, seperti 05-12',
    unknown_estate: 'Kondominium ini tiada dalam Serambi',
    unknown_block: 'Kondominium ini tiada blok tersebut',
    unknown_unit: 'Blok ini tiada unit tersebut. Semak nombornya',
  },
};
