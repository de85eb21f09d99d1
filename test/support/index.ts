export { createArticle, SAMPLE_ARTICLES } from "../../dev/fake/sampleArticles";
export { SAMPLE_USERS } from "../../dev/fake/users";
export { createFakeBackend } from "../../dev/fakeBackend";
export { setUpDevice, signInAs } from "./device";
export { pressButton } from "./pressButton";
export { getCurrentRouteName, renderApp, renderScreen } from "./renderApp";
