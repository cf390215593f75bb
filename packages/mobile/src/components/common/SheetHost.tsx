import {
    createContext,
    type Dispatch,
    type ReactElement,
    type ReactNode,
    type SetStateAction,
    use,
    useEffect,
    useId,
    useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layout } from '../../styles/layout';

/** The ids of the open sheets, with the topmost last, and their setter. */
const OpenSheetsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
    const [sheetIds, setSheetIds] = useState<string[]>([]);

    return (
        <OpenSheetsContext value={[sheetIds, setSheetIds]}>
            <Portal.Host>
                <View aria-hidden={sheetIds.length > 0} collapsable={false} style={layout.fill}>
                    {children}
                </View>
            </Portal.Host>
        </OpenSheetsContext>
    );
}

/** Registers the calling sheet as open while it is mounted. Returns true while a later sheet covers it. */
export function useSheetRegistration(): boolean {
    const id = useId();
    const openSheets = use(OpenSheetsContext);
    if (!openSheets) throw new Error('A sheet must be rendered inside SheetHost');
    const [sheetIds, setSheetIds] = openSheets;

    useEffect(() => {
        setSheetIds((ids) => [...ids, id]);
        return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
    }, [id, setSheetIds]);

    return sheetIds.slice(0, -1).includes(id);
}
