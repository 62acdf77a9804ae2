import type { BiometricResult, Biometrics } from '@serambi/mobile/src/ports/biometrics';
import { Button, Column, IconCircle, Sheet, Text } from '@serambi/ui-mobile';
import { presentSystemUi } from './present-system-ui';

export const biometrics: Biometrics = {
  isEnrolled: async () => true,

  authenticateUser: ({ message }) =>
    presentSystemUi<BiometricResult>((closeWithResult) => (
      <Sheet
        isOpen
        title={message}
        onClose={() => closeWithResult('cancelled')}
        footer={
          <>
            <Button label="Use enrolled finger" onPress={() => closeWithResult('success')} />
            <Button
              label="Use wrong finger"
              variant="tinted"
              onPress={() => closeWithResult('failed')}
            />
          </>
        }
      >
        <Column align="center" gap="md">
          <IconCircle icon="finger-print" size={80} />
          <Text color="textSecondary" align="center">
            On a phone, this is the system’s fingerprint or Face ID prompt.
          </Text>
        </Column>
      </Sheet>
    )),
};
