import {ConnectionsScreen} from '../../screens/connections/ConnectionsScreen';

export const connectionScreens = {Connections: ConnectionsScreen};
