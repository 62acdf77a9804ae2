import type { calls as source } from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof source> = {
  title: '对讲呼叫',
  calling: '正在呼叫 {{unit}}',
  timeLeft: '通话剩余 {{time}}',
  video: '访客的实时画面',
  picture: { connecting: '正在连接…', live: '实时', unavailable: '无画面' },
  showWholePicture: '显示完整画面',
  fillScreen: '铺满屏幕',
  answer: '语音接听',
  decline: '拒接',
  end: '挂断',
  mute: '静音',
  unmute: '取消静音',
  door: { closed: '开门', opening: '正在开门…', opened: '已打开' },
  notes: {
    mediaFailed: '无法连接画面和声音。您仍可以开门。',
    noCamera: '对讲机的摄像头无法使用。您仍可以通话和开门。',
    microphoneRefused: '访客听不到您的声音，请在手机设置中允许使用麦克风。您仍可以收听和开门。',
  },
  endings: {
    missed: { title: '未接呼叫', message: '来自 {{panel}} 的呼叫已记录。' },
    answeredElsewhere: {
      title: '已在其他设备上接听',
      message: '您的单位已有人接听来自 {{panel}} 的呼叫。',
    },
    doorOpened: { title: '{{door}} 已打开', message: '访客可以进入了。' },
    ended: { title: '通话已结束', message: '来自 {{panel}} 的呼叫已记录。' },
  },
};
