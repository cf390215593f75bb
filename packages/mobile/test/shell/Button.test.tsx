import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { Button } from '../../src/components/common/Button';
import { lightTheme } from '../../src/styles/theme';

describe('Button', () => {
    it('is reported as disabled while it is loading', async () => {
        render(
            <PaperProvider theme={lightTheme}>
                <Button label="Save" loading onPress={jest.fn()} />
            </PaperProvider>
        );
        expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
    });
});
