import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface StoredSession {
    token: string;
    userId: string;
    /** The user signed out while offline. The token is kept only to end the session on the server. */
    isSignedOut?: boolean;
}

export interface TokenStore {
    load(): Promise<StoredSession | null>;
    save(session: StoredSession): Promise<void>;
    clear(): Promise<void>;
}

/** What a tap on a notification opens. */
export interface PushTarget {
    screen: 'assignment' | 'game' | 'stub' | 'schedule' | 'review' | 'pay' | 'dashboard';
    org_id: string;
    id?: string;
}

export interface ReceivedPush {
    title: string;
    body: string;
    target: PushTarget | null;
}

export interface PushService {
    platform: 'ios' | 'android';
    /** Asks for permission the first time. Returns the device token, or null if permission is refused. */
    register(): Promise<string | null>;
    /** A push arrived while the app is open. */
    onReceive(handler: (push: ReceivedPush) => void): Unsubscribe;
    /** The user tapped a notification, including the one that launched the app. */
    onOpen(handler: (target: PushTarget) => void): Unsubscribe;
    onTokenChange(handler: (token: string) => void): Unsubscribe;
}

export interface CrashReporter {
    recordError(error: Error): void;
    /** `routeTemplate` holds no id or value, as in "POST /games/:id/cancel". */
    recordApiFailure(routeTemplate: string): void;
}

export interface PickedFile {
    name: string;
    size: number | undefined;
    /** Adds the file to a multipart request. */
    appendTo(formData: FormData, fieldName: string): void;
}

export interface FileService {
    sharePdf(fileName: string, html: string): Promise<void>;
    shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
    /** Returns null if the user cancels. */
    pickSpreadsheet(): Promise<PickedFile | null>;
}

/** The picker is open while it is mounted. Values are wall-clock text: YYYY-MM-DD or HH:mm. */
export interface DateTimePickerProps {
    title: string;
    mode: 'date' | 'time';
    value: string;
    onConfirm: (value: string) => void;
    onCancel: () => void;
}

/** The services that an entry point passes to registerApp(). */
export interface AppServices {
    apiUrl: string;
    tokenStore: TokenStore;
    pushService: PushService;
    crashReporter: CrashReporter;
    files: FileService;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    /** Rendered beneath the sign-in form. */
    SignInAccessory?: ComponentType;
}
