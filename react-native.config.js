// Read by react-native-asset. The fonts are listed by file because it would also link the directory's OFL.txt.
module.exports = {
    assets: ['./assets/fonts/Barlow-Regular.ttf', './assets/fonts/Barlow-SemiBold.ttf', './assets/fonts/BarlowSemiCondensed-Bold.ttf'],
};
