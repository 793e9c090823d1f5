// Storage starts to open while the rest of the bundle is still being evaluated.
import './src/state/launchNow';
import 'expo-router/entry';
