import type { calls as source } from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof source> = {
  title: 'Panggilan interkom',
  calling: 'Memanggil {{unit}}',
  timeLeft: 'Panggilan tamat dalam {{time}}',
  video: 'Video langsung pelawat',
  picture: { connecting: 'Menyambung…', live: 'Langsung', unavailable: 'Tiada video' },
  showWholePicture: 'Tunjukkan seluruh gambar',
  fillScreen: 'Penuhi skrin',
  answer: 'Jawab audio',
  decline: 'Tolak',
  end: 'Tamatkan',
  mute: 'Redam',
  unmute: 'Nyahredam',
  door: { closed: 'Buka pintu', opening: 'Membuka…', opened: 'Dibuka' },
  notes: {
    mediaFailed: 'Video dan bunyi tidak dapat disambungkan. Anda masih boleh membuka pintu.',
    noCamera: 'Kamera interkom tidak berfungsi. Anda masih boleh bercakap dan membuka pintu.',
    microphoneRefused:
      'Pelawat tidak dapat mendengar anda. Benarkan mikrofon dalam tetapan telefon. Anda masih boleh mendengar dan membuka pintu.',
  },
  endings: {
    missed: {
      title: 'Panggilan terlepas',
      message: 'Panggilan dari {{panel}} ada dalam Aktiviti.',
    },
    answeredElsewhere: {
      title: 'Dijawab pada peranti lain',
      message: 'Seseorang di unit anda telah menjawab panggilan dari {{panel}}.',
    },
    doorOpened: { title: '{{door}} dibuka', message: 'Pelawat anda boleh masuk.' },
    ended: { title: 'Panggilan tamat', message: 'Panggilan dari {{panel}} ada dalam Aktiviti.' },
  },
};
