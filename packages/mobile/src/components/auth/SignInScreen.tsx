import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function SignInScreen(): ReactElement {
    return <Screen header={<TabHeader title="Sign in" />}>{null}</Screen>;
}
