import {formatCount} from 'core/rules/names';

/** Says for a screen reader what the silhouette of a unit's summary shows. */
export function describeDamage({locationStates}) {
    const describeState = (state) => {
        const count = Object.values(locationStates).filter((locationState) => locationState === state).length;
        return count > 0 && `${formatCount(count, 'location')} ${state}`;
    };
    return ['damaged', 'destroyed'].map(describeState).filter(Boolean).join(', ') || 'undamaged';
}
