import type { recommendations as source } from '../en/recommendations';
import type { Translation } from '../translation';

export const recommendations: Translation<typeof source> = {
  title: 'Syor',
  households_one: 'Disyorkan oleh {{count}} isi rumah',
  households_other: 'Disyorkan oleh {{count}} isi rumah',
  quote: '“{{note}}”',
  recommend: 'Syorkan',
  recommendToo: 'Syorkan juga',
  call: 'Telefon',
  createPass: 'Cipta pas pelawat',
  notes: 'Kata jiran',
  allCategories: 'Semua',
  categories: {
    aircon: 'Penyaman udara',
    plumbing: 'Paip',
    electrical: 'Elektrik',
    handyman: 'Tukang',
    cleaning: 'Pembersihan',
    renovation: 'Ubah suai',
    moving: 'Pindah rumah',
    pest_control: 'Kawalan perosak',
    tuition: 'Tuisyen',
    health: 'Kesihatan',
    pets: 'Haiwan peliharaan',
    food: 'Makanan',
    other: 'Lain-lain',
  },
  empty: {
    title: 'Belum ada syor di sini',
    message: 'Syorkan perniagaan yang anda percayai, atau bertanya. Jawapan ditambah di sini.',
    action: 'Tanya jiran anda',
  },
  form: {
    title: 'Syorkan perniagaan',
    name: 'Nama perniagaan',
    phone: 'Telefon perniagaan',
    phoneHint: 'Nombor untuk pelanggan, bukan nombor peribadi.',
    category: 'Kategori',
    merged: 'Nombor itu tersenarai sebagai {{name}}, jadi syor anda ditambah di sana.',
  },
  note: {
    title: 'Syorkan {{name}}',
    label: 'Nota anda',
    hint: 'Pilihan. Apa yang mereka buat, dan berapa kosnya?',
  },
  picker: {
    search: 'Cari perniagaan',
    empty: 'Belum ada perniagaan di sini. Tambah yang anda maksudkan.',
    add: 'Tambah perniagaan baharu',
    attach: 'Tambah pada balasan saya',
  },
  fieldErrors: {
    name_required: 'Masukkan nama perniagaan',
    category_required: 'Pilih kategori',
  },
  errors: {
    daily_recommendation_limit: 'Anda boleh menambah {{limit}} syor sehari. Cuba lagi esok.',
  },
};
