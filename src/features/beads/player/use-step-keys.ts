/** Only a browser has keys to listen to. */
export function useStepKeys(_enabled: boolean, _onBack: () => void, _onNext: () => void) {}
