import { type ReactElement, useEffect, useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { useRequestCodeMutation } from '../../state/api/endpoints.generated';
import { Button } from '../common';

const RESEND_DELAY_SECONDS = 30;
const SECOND_MS = 1000;

interface Countdown {
    remainingSeconds: number;
    restartCountdown: () => void;
}

// Timers pause while the user is in the mail app, so the remaining time is read from the clock.
function useResendCountdown(): Countdown {
    const [startedAt, setStartedAt] = useState(Date.now);
    const [now, setNow] = useState(startedAt);
    const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / SECOND_MS));
    const remainingSeconds = Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
    const isRunning = remainingSeconds > 0;

    useEffect(() => {
        if (!isRunning) return;
        const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
        return () => clearInterval(timer);
    }, [isRunning]);

    return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}

interface ResendButtonProps {
    email: string;
    /** Skips the countdown, since no further attempt can succeed. */
    isCodeExpired: boolean;
    onSent: () => void;
}

export function ResendButton({ email, isCodeExpired, onSent }: ResendButtonProps): ReactElement {
    const showToast = useToast();
    const [requestCode] = useRequestCodeMutation();
    const { save, isSaving } = useSave();
    const { remainingSeconds, restartCountdown } = useResendCountdown();
    const mustWait = remainingSeconds > 0 && !isCodeExpired;

    function resendCode(): void {
        void save({
            request: () => requestCode({ requestCodeRequest: { email } }).unwrap(),
            isReadOnly: true,
            onSuccess: () => {
                restartCountdown();
                showToast('We sent a new code.');
                onSent();
            },
        });
    }

    const label = mustWait ? `Send a new code in 0:${String(remainingSeconds).padStart(2, '0')}` : 'Send a new code';
    return <Button variant="outlined" label={label} disabled={mustWait} loading={isSaving} onPress={resendCode} />;
}
