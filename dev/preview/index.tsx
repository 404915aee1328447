import {AppRegistry, Text} from 'react-native';
import '../../global.css';
import './preview.css';

AppRegistry.registerComponent('Fivefold', () => () => <Text className="p-5">Fivefold</Text>);
AppRegistry.runApplication('Fivefold', {rootTag: document.getElementById('root')});
