import type { widgets as source } from '../en/widgets';
import type { Translation } from '../translation';

export const widgets: Translation<typeof source> = {
  title: '开门小组件',
  summary: '在主屏幕上直接开门',
  preview: '小组件预览：{{content}}',
  saved: '小组件已保存',
  doors: {
    title: '最多选择 {{limit}} 道门',
    count: '{{chosenCount}}/{{limit}}',
  },
  instructions: {
    title: '添加到主屏幕',
    hold: { title: '长按主屏幕', message: '请按住主屏幕的空白处。' },
    ios: { title: '轻点“编辑”，再点“添加小组件”', message: '搜索 Serambi 并选择尺寸。' },
    android: { title: '轻点“小组件”', message: '找到 Serambi，拖到合适的位置。' },
    pin: '帮我添加',
    pinUnsupported: '您的手机无法从这里添加，请按步骤操作。',
    security: '能解锁这部手机的人都可以打开这些门。退出登录后，小组件会被清空。',
  },
  failures: {
    unreachable: '无法连接门禁',
    noConnection: '无网络连接',
    notAllowed: '没有权限',
    failed: '请重试',
  },
  prompts: {
    signedOut: { title: '请重新登录', message: '轻触打开 Serambi' },
    noDoors: { title: '选择要用的门', message: '轻触进行设置' },
  },
  fieldErrors: {
    door_not_granted: '您的单位已无法使用其中一道门，请检查后重新保存。',
  },
};
