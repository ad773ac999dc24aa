import { ScrollView, View } from 'react-native';

// React Native's mocks lack the measuring that its views have. Nothing is laid out in Jest, so everything is a point.
const point = () => ({ top: 0, bottom: 0, height: 0 });
View.prototype.getBoundingClientRect = point;
ScrollView.prototype.getBoundingClientRect = point;
