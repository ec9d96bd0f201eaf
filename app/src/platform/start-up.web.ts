import { enableScreens } from 'react-native-screens';

// Takes inactive tabs out of the page, so that the keyboard cannot reach them.
enableScreens();
