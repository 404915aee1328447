import {ConnectionsScreen} from '../../screens/connections/ConnectionsScreen';
import {JoinTeamScreen} from '../../screens/connections/JoinTeamScreen';
import {WhatTheySeeScreen} from '../../screens/connections/WhatTheySeeScreen';
import {NotesScreen} from '../../screens/notes/NotesScreen';

export const connectionScreens = {
  Connections: ConnectionsScreen,
  WhatTheySee: WhatTheySeeScreen,
  JoinTeam: JoinTeamScreen,
  Notes: NotesScreen,
};
