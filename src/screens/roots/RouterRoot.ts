// expo-router's own entry would load the router at start-up, which a widget task must not wait for.
import '@expo/metro-runtime';

export { App as RouterRoot } from 'expo-router/build/qualified-entry';
