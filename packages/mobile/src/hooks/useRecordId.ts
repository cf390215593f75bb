import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form creates. It is fixed when the form opens, so that Retry cannot create a second one. */
export function useRecordId(): string {
    const [id] = useState(randomUUID);
    return id;
}
