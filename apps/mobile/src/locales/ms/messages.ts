import type { messages as source } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof source> = {
  inbox: {
    tabs: { conversations: 'Mesej', notifications: 'Kemas kini' },
    tabUnread: '{{label}} ({{unreadCount}})',
    unreadCount: '{{unreadCount}} belum dibaca',
    ownPreview: 'Anda: {{text}}',
    failedPreview: 'Mesej tidak dihantar',
    noMessages: 'Tiada mesej',
    emptyTitle: 'Belum ada mesej',
    emptyMessage: 'Mesej jiran dari iklan atau hantaran mereka, tanpa memberi nombor anda.',
    emptyAction: 'Lihat pasar',
  },
  notifications: {
    types: {
      comment: '{{name}} membalas hantaran anda',
      reply: '{{name}} membalas anda',
      answer_accepted: 'Jawapan anda diterima',
      saved_search_match: 'Iklan baharu sepadan dengan makluman anda',
      content_approved: 'Pengurusan meluluskan {{target}} anda',
      content_removed: 'Pengurusan membuang {{target}} anda',
      restriction_lifted: 'Anda boleh menyiarkan semula',
    },
    targets: {
      post: 'hantaran',
      listing: 'iklan',
      comment: 'balasan',
      recommendation: 'syor',
      message: 'mesej',
      member: 'profil',
    },
    unread: 'Belum dibaca',
    markAllRead: 'Tanda dibaca',
    emptyTitle: 'Belum ada kemas kini',
    emptyMessage: 'Balasan kepada hantaran anda dan padanan makluman akan ada di sini.',
  },
  conversation: {
    title: 'Perbualan',
    options: 'Pilihan perbualan',
    viewProfile: 'Lihat profil',
    mute: 'Senyapkan',
    unmute: 'Nyahsenyap',
    muted: 'Disenyapkan',
    aboutPost: 'Lihat hantaran',
    subjectGone: 'Perkara yang dibincangkan tidak lagi tersedia.',
    emptyTitle: 'Sapa {{name}}',
    emptyMessage:
      'Unit dan nombor telefon anda kekal sulit. Pengurusan hanya melihat mesej yang dilaporkan.',
    quickReplies: 'Balasan pantas',
    askAvailability: 'Masih ada lagi?',
  },
  message: {
    placeholder: 'Mesej',
    options: 'Pilihan mesej',
    photo: 'Foto',
    copy: 'Salin teks',
    copied: 'Disalin',
    queued: 'Menunggu sambungan',
    sending: 'Menghantar',
    failed: 'Tidak dihantar',
  },
  unit: {
    action: 'Kongsi unit saya',
    title: 'Kongsi unit anda dengan {{name}}?',
    message: 'Mereka akan tahu anda tinggal di {{address}}.',
    confirm: 'Kongsi unit',
    verified: 'Unit disahkan',
  },
  events: {
    unit: { outgoing: 'Anda berkongsi unit anda', incoming: '{{name}} berkongsi unitnya' },
    reserved: {
      outgoing: 'Anda menempah ini untuk {{name}}',
      incoming: '{{name}} menempah ini untuk anda',
    },
    released: {
      outgoing: 'Anda meletakkannya semula di pasar',
      incoming: '{{name}} meletakkannya semula di pasar',
    },
    sold: {
      outgoing: 'Anda selesai berurusan dengan {{name}}',
      incoming: '{{name}} selesai berurusan dengan anda',
    },
  },
  errors: {
    conversation_closed: 'Jiran ini telah berpindah, jadi perbualan ditutup.',
    daily_conversation_limit: 'Anda boleh memulakan {{limit}} perbualan sehari. Cuba lagi esok.',
    daily_message_limit: 'Anda boleh menghantar {{limit}} mesej sehari. Cuba lagi esok.',
  },
};
