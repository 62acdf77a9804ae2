import { noticeParser } from '@serambi/contracts/notices';
import { spacing } from '@serambi/design-tokens';
import { createStyles, fontFamilies, getTextStyle } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import Markdown from 'react-native-markdown-display';

/** `noticeParser` emits no image or HTML node, so the renderer never loads a remote resource. */
export function NoticeBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={noticeParser} style={useStyles()}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createStyles(({ colors }) => {
  const heading = { ...getTextStyle('heading'), marginTop: spacing.xs };
  const subheading = getTextStyle('bodyStrong');
  const code = { backgroundColor: colors.surfaceMuted, borderWidth: 0 };
  const listMarker = { marginLeft: spacing.xs, color: colors.accent };
  return {
    body: { ...getTextStyle('body'), color: colors.text, gap: spacing.md },
    textgroup: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    strong: { fontFamily: fontFamilies[700], fontWeight: 'normal' },
    link: { color: colors.accent, fontFamily: fontFamilies[600] },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.md,
      borderLeftWidth: 0,
      borderRadius: spacing.md,
      backgroundColor: colors.accentSurface,
    },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border },
    table: { borderWidth: 0 },
    tr: { borderColor: colors.border },
    th: { fontFamily: fontFamilies[700], paddingLeft: 0 },
    td: { paddingLeft: 0, paddingVertical: spacing.sm },
  };
});
