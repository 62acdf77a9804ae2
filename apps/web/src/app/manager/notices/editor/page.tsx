export { NoticeEditorPage as default } from '../../../../features/notices/notice-editor-page';

export const metadata = { title: 'Notice editor' };
