import commentary from "./commentary.json" with { type: "json" };
import mail from "./mail.json" with { type: "json" };
import names from "./names.json" with { type: "json" };

export default { commentary, mail, names };
