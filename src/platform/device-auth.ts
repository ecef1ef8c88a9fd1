import type { DeviceAuth } from '../ports/phone';

const library = () => import('expo-local-authentication');

export const deviceAuth: DeviceAuth = {
  async hasPasscode() {
    const { getEnrolledLevelAsync, SecurityLevel } = await library();
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticate(promptMessage) {
    const { authenticateAsync } = await library();
    // The passcode is offered whenever a face or a finger fails, or none is enrolled.
    return (await authenticateAsync({ promptMessage, requireConfirmation: false })).success;
  },
};
