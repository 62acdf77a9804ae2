import type { more as source } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof source> = {
  title: '更多',
  account: '账户',
  contacts: {
    title: '联系方式',
    call: '致电 {{name}}',
    email: '发电邮给 {{name}}',
    copied: '这部手机没有可打开 {{address}} 的应用，已为您复制。',
  },
  comingSoon: '即将推出',
  facilities: {
    title: '设施',
    message: '不久后，您可以在这里预订泳池、烧烤台、球场和多功能厅。',
    meanwhile: '目前请向管理处预订。',
  },
  fees: {
    title: '管理费',
    message: '不久后，您可以用 PayNow 缴付管理费，款项直接进入公寓账户，不收手续费。',
    meanwhile: '目前请继续以现有方式缴费。',
  },
};
