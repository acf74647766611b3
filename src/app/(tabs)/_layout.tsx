export { TabNavigator as default } from "@/screens/root/TabNavigator";
