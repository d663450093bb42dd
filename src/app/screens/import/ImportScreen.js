import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Button, Card, List, Message, Row, Screen, Text} from 'app/components';
import {useImportCommands, useImportState} from 'app/providers';
import {joinDetails} from 'app/text/format';
import {describeFailure, describeWarning} from 'app/text/importReasons';
import {createStyleHook, RADIUS} from 'app/theme';
import {formatCount} from 'core/rules/names';

function Progress({job: {doneCount, fileCount}}) {
    const styles = useStyles();
    return (
        <Message icon="import" iconColor="accent" title="Importing" text={`${doneCount} of ${formatCount(fileCount, 'file')}`}>
            <View
                accessible
                role="progressbar"
                aria-label="Import progress"
                aria-valuemin={0}
                aria-valuemax={fileCount}
                aria-valuenow={doneCount}
                style={styles.track}>
                <View style={[styles.bar, {width: `${(100 * doneCount) / fileCount}%`}]} />
            </View>
        </Message>
    );
}

function getRowProps({fileName, failure, unitName, tons, configuration, warnings}) {
    if (failure) {
        return {icon: 'close', iconColor: 'destroyed', title: fileName, subtitle: describeFailure(failure)};
    }
    const subtitle = [joinDetails(`${tons} tons`, fileName), ...warnings.map((warning) => describeWarning(warning, configuration))].join('\n');
    return {title: unitName, subtitle, ...(warnings.length > 0 ? {icon: 'info', iconColor: 'damaged'} : {icon: 'check', iconColor: 'intact'})};
}

function ResultRow({result}) {
    return (
        <Card testID="import-result" accessible style={useStyles().result}>
            <Row {...getRowProps(result)} />
        </Card>
    );
}

/** Failures come first, since they are what the player has to act on. */
function Summary({job: {fileCount, results}}) {
    const styles = useStyles();
    const failures = results.filter((result) => result.failure);
    const successes = results.filter((result) => !result.failure);
    const title = successes.length === 0 ? 'No units imported' : `${formatCount(successes.length, 'unit')} imported`;
    const details = joinDetails(
        failures.length > 0 && `${formatCount(failures.length, 'file')} failed`,
        results.length < fileCount && `Cancelled with ${formatCount(fileCount - results.length, 'file')} left`,
    );

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title}. ${details}`);
    }, [title, details]);

    const header = (
        <View style={styles.summary}>
            <Text variant="title" role="heading">
                {title}
            </Text>
            {details !== '' && <Text color="secondary">{details}</Text>}
        </View>
    );
    return <List data={[...failures, ...successes]} ListHeaderComponent={header} renderItem={({item}) => <ResultRow result={item} />} />;
}

export function ImportScreen({onDone}) {
    const styles = useStyles();
    const {job} = useImportState();
    const {cancelImport} = useImportCommands();

    // Leaving the screen, as with Android's Back, stops the import.
    useEffect(() => cancelImport, [cancelImport]);

    const footer = job.results ? (
        <Button testID="import-done-button" title="Done" variant="primary" onPress={onDone} style={styles.button} />
    ) : (
        <Button testID="import-cancel-button" title="Cancel" onPress={cancelImport} style={styles.button} />
    );
    return (
        <Screen title="Import" onBack={onDone} footer={footer}>
            {job.results ? <Summary job={job} /> : <Progress job={job} />}
        </Screen>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    track: {height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.raised, overflow: 'hidden'},
    bar: {height: 8, backgroundColor: colors.accent},
    summary: {paddingHorizontal: 12, paddingVertical: 16},
    result: {marginHorizontal: 12, marginBottom: 8},
    button: {minHeight: 48},
}));
