import {View} from 'react-native';
import {Silhouette} from 'app/components';
import {createStyleHook} from 'app/theme';

export function LoadingScreen() {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={useStyles().screen}>
            <Silhouette height={128} />
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
}));
