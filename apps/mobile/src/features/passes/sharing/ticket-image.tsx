import type { Pass } from '@serambi/contracts/passes';
import { palettes, spacing } from '@serambi/design-tokens';
import { Logo, Row, ThemeProvider } from '@serambi/ui-mobile';
import {
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResident } from '../../../common/resident/resident-context';
import { PassCodes } from '../ticket/pass-codes';
import { Ticket } from '../ticket/ticket';
import { usePassFormatter } from '../use-pass-formatter';
import { useVisitorText } from './use-visitor-text';

interface TicketImageProps {
  pass: Pass;
  /** Called once, when the view can be captured. */
  onReady(view: RefObject<View | null>): void;
}

/** The visitor's copy of the ticket, in light colours. Render it behind an opaque screen. */
export function TicketImage({ pass, onReady }: TicketImageProps): ReactElement {
  const { t } = useTranslation('passes');
  const { estate } = useResident();
  const { address } = useVisitorText();
  const formatter = usePassFormatter();
  const view = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const reportReady = useEffectEvent(() => onReady(view));

  useEffect(() => {
    if (!hasLayout) return;
    const frameId = requestAnimationFrame(() => reportReady());
    return () => cancelAnimationFrame(frameId);
  }, [hasLayout]);

  return (
    <ThemeProvider colorScheme="light">
      <View
        ref={view}
        aria-hidden
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        style={styles.image}
      >
        <Ticket
          overline={t('share.imageTitle', { estateName: estate.name })}
          title={formatter.formatName(pass)}
          details={[
            { label: t('ticket.valid'), value: formatter.formatValidity(pass) },
            { label: t('ticket.address'), value: address },
            ...(pass.plate ? [{ label: t('plate'), value: pass.plate }] : []),
          ]}
        >
          <PassCodes code={pass.code} shortCode={pass.shortCode} />
        </Ticket>
        <Row justify="center">
          <Logo size={22} />
        </Row>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    width: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: palettes.light.background,
  },
});
