import type { VisitorTexts } from './en';

export const zh: VisitorTexts = {
  locale: 'zh-Hans-SG',
  languageName: '中文',
  languageLabel: '语言',
  title: '访客通行证',
  description: '打开此链接查看您的访客通行证。',
  delivery: '送货',
  qrLabel: '此通行证的二维码',
  shortCodeLabel: '或将此号码告知保安',
  validLabel: '有效时间（新加坡时间）',
  entriesLabel: '剩余次数',
  repeatsLabel: '重复',
  everyDay: '每天',
  addressLabel: '前往',
  plateLabel: '车牌',
  saveImage: '保存图片',
  addToCalendar: '添加到日历',
  privacyContactLabel: '数据保护官',
  formatEntries: (remaining, total) => `${remaining} / ${total} 次`,
  formatUntil: (date) => `至 ${date}`,
  formatEventTitle: (estateName) => `到访 ${estateName}`,
  formatPrivacy: (dayCount) =>
    `为管理出入，公寓会记录您的姓名、车牌和进入时间。您的姓名和车牌将在通行证失效 ${dayCount} 天后删除。`,
  openStates: {
    active: { label: '有效', hint: '请向读码器或保安出示此二维码' },
    scheduled: { label: '未生效', hint: '此二维码将在下方时间生效' },
    visiting: { label: '已抵达', hint: '大堂和电梯也请使用此二维码' },
    used_today: { label: '今日已用', hint: '此二维码在下一个到访日可再次使用' },
    on_hold: { label: '已暂停', hint: '此通行证暂时无法使用，请联系邀请人。' },
  },
  endedStates: {
    expired: { label: '此通行证已过期', hint: '请邀请人重新发送一张通行证。' },
    revoked: { label: '此通行证已取消', hint: '如仍需到访，请向邀请人索取新的通行证。' },
    used_up: { label: '此通行证已用完', hint: '已无剩余进入次数。如需再次进入，请联系邀请人。' },
    unknown: { label: '此链接无效', hint: '链接可能不完整或已被更换，请向邀请人索取最新链接。' },
  },
};
