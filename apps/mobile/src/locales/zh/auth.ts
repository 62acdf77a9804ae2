import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  welcome: {
    title: '无论身在何处，\n家门就在手中',
    message: '开门、查看访客、邀请客人，还能认识邻居。',
    scan: '扫描公寓二维码',
    form: '填表注册',
    registered: '已经注册？',
  },
  scan: {
    instruction: '请将相机对准电梯厅或欢迎信上的 Serambi 二维码。',
    unknownCode: '这不是公寓的 Serambi 二维码。请换一个，或填表注册。',
    denied: {
      title: 'Serambi 没有相机权限',
      message: '相机在这里只用于读取公寓二维码。您也可以在表格中选择公寓。',
    },
  },
  signIn: {
    title: '登录',
    message: '我们会发送一个六位数验证码，无需记密码。',
    identifier: '手机号码或电邮',
    sendCode: '发送验证码',
    revoked: '这部手机已退出登录，请重新登录。',
    deleted: '您的账户已关闭，资料将在 30 天内删除。',
  },
  biometric: {
    title: '欢迎回来',
    message: '使用指纹或面容打开 Serambi。',
    action: '使用指纹登录',
    prompt: '登录 Serambi',
    useCode: '改用验证码',
    failed_one: '无法识别，还可尝试 {{count}} 次。',
    failed_other: '无法识别，还可尝试 {{count}} 次。',
    exhausted: '指纹验证未通过，请改用验证码登录。',
  },
  code: {
    title: '输入验证码',
    sent: '六位数验证码已发送至 {{destination}}，10 分钟内有效。',
    emailHint: '没有收到？电邮须先在 Serambi 确认后才能用于登录。请改用手机号码。',
    label: '六位数验证码',
    resend: '重新发送验证码',
    resent: '新的验证码已发出',
    confirm: '确认',
  },
  register: {
    title: '注册',
    noAccount: '此号码尚未注册。请填写住址以完成注册。',
    estate: '公寓',
    chooseEstate: '选择您的公寓',
    searchEstates: '搜索公寓',
    noEstates: {
      title: '找不到公寓',
      message: '请检查拼写，或询问管理处是否使用 Serambi。',
    },
    block: '座号',
    unitNumber: '单位号码',
    role: '我是',
    name: '姓名',
    mobile: '手机号码',
    mobileHint: '我们会发送短信验证码以确认',
    email: '电邮',
    submit: '提交审批',
    existingAccount: '此号码已有账户，已为您登录',
    unitNumberHint: '楼层和单位，例如 05-12',
  },
  roles: {
    owner: '业主',
    tenant: '租户',
  },
  privacy: {
    summary:
      '继续即表示您同意公寓管理处使用这些资料，以核实您的住户身份，并提供门禁、呼叫、通行证和通告服务。资料储存于新加坡，绝不出售。',
    accountSummary:
      '继续即表示您同意管理处使用您的账户资料来提供门禁、通话、通行证和通告服务。资料储存在新加坡，绝不出售。',
    readMore: '您的资料如何使用',
    collected: {
      title: '我们收集什么',
      message:
        '您的姓名、手机号码、电邮和单位；开门、呼叫和通行证记录；以及您在社区分享的内容。绝不收集身份证号码。',
    },
    access: {
      title: '谁能看到',
      message:
        '管理处可查看您的资料和出入记录。同住者可查看单位记录。保安可查看预约访客，但看不到您的联系方式。',
    },
    retention: {
      title: '保存多久',
      message:
        '呼叫快照保存 30 天，访客资料在通行证结束后保存 90 天，出入记录保存 12 个月，全部储存于新加坡。',
    },
    choices: {
      title: '您的权利',
      message: '您可以随时下载资料或要求删除。',
    },
    contact: '资料相关咨询',
  },
  pending: {
    pending: {
      title: '等待审批',
      message: '管理处正在核实您的资料。获批后即可在这里开门、接听呼叫和使用通行证。',
      badge: '待审批',
    },
    rejected: {
      title: '未获批准',
      message: '管理处未能批准这些资料。您可以更正后重新提交。',
      badge: '已拒绝',
    },
    removed: {
      title: '您的权限已终止',
      message: '管理处已将您从此单位移除。如果您已搬家或这是误操作，可以重新注册。',
      badge: '已终止',
    },
    reason: '管理处说明',
    registerAgain: '重新注册',
    editDetails: '更正我的资料',
    sent: '已提交给管理处',
  },
  errors: {
    registration_expired: '时间过长，需要重新确认您的号码。',
  },
  fieldErrors: {
    invalid_mobile: '请输入手机号码，例如 9123 4567。外国号码请以 + 开头',
    invalid_phone: '请输入电话号码，例如 6123 4567',
    invalid_email: '请输入电邮，例如 name@example.com',
    invalid_identifier: '请输入手机号码（例如 9123 4567）或电邮',
    invalid_code: '验证码不正确，请检查后重试',
    code_expired: '验证码已失效，请重新发送',
    code_required: '请输入六位数字',
    email_taken: '此电邮已被其他账户使用',
    invalid_block: '请选择座号',
    block_required: '请选择座号',
    estateId_required: '请选择公寓',
    unitNumber_required: '请输入楼层和单位，例如 05-12',
    name_required: '请输入您的全名',
    mobile_required: '请输入您的手机号码',
    email_required: '请输入您的电邮',
    role_required: '请选择业主或租户',
    invalid_unit_number: '请输入楼层和单位，例如 05-12',
    unknown_estate: '此公寓未使用 Serambi',
    unknown_block: '此公寓没有这一座',
    unknown_unit: '这一座没有此单位，请检查号码',
  },
};
