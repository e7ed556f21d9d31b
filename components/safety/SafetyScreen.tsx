import { goBack } from '@/components/ui';

import { SafetyNotice } from './SafetyNotice';

/** The notice shown again, from Settings. */
export const SafetyScreen = () => <SafetyNotice onAcknowledge={goBack} />;
