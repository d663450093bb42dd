import {useState} from 'react';
import {useLayout} from 'app/theme';

// A tab unmounts when it is left. Its last size lets it draw right, and only once, when it returns.
const lastSizes = new Map();

/** Returns the size of a tab's view named `viewName`, and the `onLayout` that measures it. Until then the size is an estimate. */
export function useMeasuredSize(viewName) {
    const {width, height, isWide} = useLayout();
    const [size, setSize] = useState(lastSizes.get(viewName) ?? {width: isWide ? width / 2 : width, height: height / 2});

    function onLayout({nativeEvent: {layout}}) {
        // A screen that is covered by another can report no size at all.
        if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height)) {
            lastSizes.set(viewName, {width: layout.width, height: layout.height});
            setSize(lastSizes.get(viewName));
        }
    }

    return [size, onLayout];
}
