import {FailureScreen} from './FailureScreen';

const CAUSES = {
    OPEN_FAILED: 'The saved data could not be opened. Check that the device has free space.',
    CORRUPT: 'The saved data is damaged or could not be read.',
    MIGRATION_FAILED: 'The saved data could not be prepared for this version. Check that the device has free space.',
    NEWER_VERSION: 'The saved data comes from a newer Ironsheet. Update the app to open it.',
};

/** `error` is a RepositoryOpenError, or an error of the first read. */
export function StartupErrorScreen({error, onRetry}) {
    const text = `${CAUSES[error.code] ?? CAUSES.CORRUPT} Nothing has been deleted.`;
    return <FailureScreen title="Could not open your units" text={text} error={error} actionTitle="Retry" onAction={onRetry} />;
}
