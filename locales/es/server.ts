import commentary from "./commentary.json";
import mail from "./mail.json";

export default { commentary, mail };
