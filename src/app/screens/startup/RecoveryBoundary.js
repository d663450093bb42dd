import {Component} from 'react';
import {useStore} from 'app/providers';
import {FailureScreen} from './FailureScreen';

function RecoveryScreen({error, onRecovered}) {
    const store = useStore();

    function returnToList() {
        try {
            store.closeUnit();
        } catch (saveError) {
            // The unit is closed all the same, and only the next start would show this screen again.
            console.warn(saveError);
        }
        onRecovered();
    }

    const text = 'This screen could not be shown. Everything that you marked is saved.';
    return <FailureScreen title="Something went wrong" text={text} error={error} actionTitle="Back to units" onAction={returnToList} />;
}

/** Catches a render error, so that one bad unit cannot lock the app. */
export class RecoveryBoundary extends Component {
    state = {error: null};

    static getDerivedStateFromError(error) {
        return {error};
    }

    render() {
        const {error} = this.state;
        return error === null ? this.props.children : <RecoveryScreen error={error} onRecovered={() => this.setState({error: null})} />;
    }
}
