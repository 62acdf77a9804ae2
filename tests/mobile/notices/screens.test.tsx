import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

const NOTICES = ['Pool closed', 'Lift repair', 'Fire drill'].map((title, index) => ({
  id: `notice-${index}`,
  title,
  body: 'Details',
  excerpt: 'Details',
  attachments: [],
  postedAt: '2027-01-09T10:42:00Z',
  editedAt: null,
  isRead: false,
}));

test('reading notices lowers the unread count without refetching the list', async () => {
  const listNotices = jest.fn(() => ({ items: NOTICES, nextCursor: null, unreadCount: 3 }));
  await renderApp({
    path: '/notices',
    responses: {
      'GET /notices': listNotices,
      'POST /notices/notice-0/read': {},
      'POST /notices/read-all': {},
    },
  });

  fireEvent.press(await screen.findByText('Pool closed'));
  fireEvent.press(await screen.findByLabelText('Back'));
  expect(await screen.findByLabelText('Notices, 2 unread')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Mark all as read'));
  await waitFor(() => expect(screen.queryAllByLabelText(/unread/i)).toHaveLength(0));
  expect(listNotices).toHaveBeenCalledTimes(1);
});
