export { default } from "#shell/ModuleStack";
