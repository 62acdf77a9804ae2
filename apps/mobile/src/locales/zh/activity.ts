import type { activity as source } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof source> = {
  filterLabel: '筛选',
  filters: {
    all: '全部',
    door: '开门',
    call: '呼叫',
    pass: '通行证',
    guard_log: '保安',
  },
  empty: {
    all: {
      title: '暂无记录',
      message: '您单位的开门、呼叫、访客和包裹记录会显示在这里。',
    },
    door: {
      title: '暂无开门记录',
      message: '在首页轻触即可开门。',
    },
    call: {
      title: '暂无呼叫',
      message: '访客通过对讲机呼叫您的单位后，记录会显示在这里。',
    },
    pass: {
      title: '暂无通行证使用记录',
      message: '在“通行证”页发送通行证，访客到达后即可在这里查看。',
    },
    guard_log: {
      title: '暂无保安登记',
      message: '保安为您单位登记的访客和包裹会显示在这里。',
    },
  },
  door: {
    opened: {
      you: '您打开了 {{door}}',
      named: '{{name}} 打开了 {{door}}',
      unnamed: '{{door}} 已打开',
    },
    unlocked: {
      you: '您解锁了 {{door}}',
      named: '{{name}} 解锁了 {{door}}',
      unnamed: '{{door}} 已解锁',
    },
    tried: {
      you: '您尝试打开 {{door}}',
      named: '{{name}} 尝试打开 {{door}}',
      unnamed: '有人尝试打开 {{door}}',
    },
  },
  pass: {
    visitor: '访客',
    delivery: '送货员',
    laterDoors: '随后经过 {{doors}}',
    entered: {
      door: '{{name}} 从 {{door}} 进入',
      lift: '{{name}} 乘坐了 {{door}}',
      guardhouse: '{{name}} 已由保安放行',
    },
    tried: {
      door: '{{name}} 尝试从 {{door}} 进入',
      lift: '{{name}} 尝试乘坐 {{door}}',
      guardhouse: '{{name}} 在保安亭未获放行',
    },
  },
  call: {
    ringing: '{{panel}} 正在呼叫',
    missed: '来自 {{panel}} 的未接呼叫',
    declined: '已拒接 {{panel}} 的呼叫',
    answered: {
      you: '您接听了 {{panel}} 的呼叫',
      named: '{{name}} 接听了 {{panel}} 的呼叫',
      unnamed: '{{panel}} 的呼叫已接听',
    },
    door_opened: {
      you: '您为 {{panel}} 的访客开了门',
      named: '{{name}} 为 {{panel}} 的访客开了门',
      unnamed: '已为 {{panel}} 的访客开门',
    },
  },
  guardLog: {
    visitor: '保安登记了一位访客',
    delivery: '保安登记了一件包裹',
  },
  methods: {
    app: '通过应用',
    widget: '通过小组件',
    call: '通话期间',
    pass: '使用通行证',
  },
  reasons: {
    request_expired: '网络太慢',
    unknown_code: '无法识别通行证',
    revoked: '通行证已撤销',
    feature_disabled: '公寓已关闭此功能',
    resident_not_approved: '不是已获批的住户',
    unit_inactive: '单位的门禁权限未启用',
    pass_paused: '通行证已暂停',
    not_started: '通行证尚未生效',
    expired: '通行证已过期',
    door_not_allowed: '无权使用此门',
    used_up: '进入次数已用完',
    duplicate_scan: '通行证重复扫描',
    marked_offline: '门禁处于离线状态',
    agent_absent: '无法连接门禁',
    command_refused: '门未打开',
    relay_failed: '门锁未能打开',
    ack_timeout: '门禁未确认是否已打开',
  },
  titles: {
    door: '开门记录',
    pass: '通行证使用',
    call: '对讲呼叫',
    guard_log: '保安登记',
    unknown: '记录',
  },
  fields: {
    when: '时间',
    where: '地点',
    who: '人员',
    how: '方式',
    problem: '原因',
    answeredBy: '接听人',
    note: '保安备注',
  },
  guardhouse: '保安亭',
  snapshot: '来访者照片',
  viewPass: '查看通行证',
};
