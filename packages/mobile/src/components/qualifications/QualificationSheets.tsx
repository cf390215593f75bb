import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { useGetGameSuggestionsQuery, useListLeagueTemplatesQuery } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectOrganizationRoles } from '../../state/rates/roleSelectors';
import { AppText, Button, CheckRow, ListRow, ListSheet, type QueryStatus, SearchField, Sheet, Stepper } from '../common';
import { getNameChoices, toggleValue } from './selection';
import { type DraftSheetProps, useSheetDraft } from './useSheetDraft';

const MAX_GAMES_PER_DAY = 20;

export function RolesSheet(props: DraftSheetProps<string[]>): ReactElement {
    const { value: roleIds, setValue, submitValue, isSaving, sheetKey, requestClose } = useSheetDraft(props);
    const roles = useAppSelector(selectOrganizationRoles);
    const listedRoles = roles.filter((role) => role.retired_at === null || props.initialValue.includes(role.id));
    return (
        <Sheet key={sheetKey} title="Roles" subtitle="The roles that they may work." onClose={requestClose}>
            <View>
                <CheckRow title="All roles" value={roleIds.length === 0} onChange={() => setValue([])} />
                {listedRoles.map((role) => (
                    <CheckRow
                        key={role.id}
                        title={role.name}
                        subtitle={role.retired_at && 'No longer used'}
                        value={roleIds.includes(role.id)}
                        onChange={() => setValue(toggleValue(roleIds, role.id))}
                    />
                ))}
            </View>
            <Button label="Done" loading={isSaving} onPress={submitValue} />
        </Sheet>
    );
}

interface NamesSheetProps extends DraftSheetProps<string[]> {
    title: string;
    noun: string;
    /** Undefined while `query` has no data. */
    knownNames: string[] | undefined;
    query: QueryStatus;
}

function NamesSheet({ title, noun, knownNames, query, ...draftProps }: NamesSheetProps): ReactElement {
    const { value: names, setValue, submitValue, isSaving, sheetKey, requestClose } = useSheetDraft(draftProps);
    const [searchText, setSearchText] = useState('');
    const listedNames = [...names, ...draftProps.initialValue, ...(knownNames ?? [])];
    const header = (
        <>
            <SearchField label={`Search or add a ${noun}`} onSearch={setSearchText} />
            <CheckRow title={`All ${noun}s`} value={names.length === 0} onChange={() => setValue([])} />
        </>
    );
    return (
        <ListSheet
            key={sheetKey}
            title={title}
            subtitle={`The ${noun}s that they may work.`}
            onClose={requestClose}
            header={header}
            query={query}
            items={knownNames && getNameChoices(listedNames, searchText)}
            keyExtractor={(name) => name}
            renderItem={({ item: name }) => (
                <CheckRow
                    title={name}
                    subtitle={listedNames.includes(name) ? null : `Add as a new ${noun}`}
                    value={names.includes(name)}
                    onChange={() => setValue(toggleValue(names, name))}
                />
            )}
            empty={
                <AppText color="secondaryText">{`The ${noun}s of your games show up here. Type a name to add one now.`}</AppText>
            }
            footer={<Button label="Done" loading={isSaving} onPress={submitValue} />}
        />
    );
}

export function LeaguesSheet(props: DraftSheetProps<string[]>): ReactElement {
    const { id: orgId } = useOrganization();
    const query = useGetGameSuggestionsQuery({ orgId });
    const templates = useListLeagueTemplatesQuery({ orgId }).data?.items ?? [];
    const knownNames = query.data && [...query.data.leagues, ...templates.map((template) => template.name)];
    return <NamesSheet {...props} title="Leagues" noun="league" knownNames={knownNames} query={query} />;
}

export function VenuesSheet(props: DraftSheetProps<string[]>): ReactElement {
    const { id: orgId } = useOrganization();
    const query = useGetGameSuggestionsQuery({ orgId });
    const knownNames = query.data?.venues.map((venue) => venue.name);
    return <NamesSheet {...props} title="Venues" noun="venue" knownNames={knownNames} query={query} />;
}

export function DailyLimitSheet(props: DraftSheetProps<number>): ReactElement {
    const { value, setValue, submitValue, isSaving, sheetKey, requestClose } = useSheetDraft(props);
    const stepper = <Stepper label="Games a day" value={value} min={1} max={MAX_GAMES_PER_DAY} onChange={setValue} />;
    return (
        <Sheet key={sheetKey} title="Daily limit" subtitle="Auto-assign never gives them more." onClose={requestClose}>
            <ListRow title="Most games a day" trailing={stepper} />
            <Button label="Done" loading={isSaving} onPress={submitValue} />
        </Sheet>
    );
}
