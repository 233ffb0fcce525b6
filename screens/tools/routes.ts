import { ToolsScreen } from './ToolsScreen';

export const toolScreens = { Tools: ToolsScreen };
