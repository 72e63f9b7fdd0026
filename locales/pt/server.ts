import calendar from "./calendar.json" with { type: "json" };
import commentary from "./commentary.json" with { type: "json" };
import leagueMail from "./league-mail.json" with { type: "json" };
import mail from "./mail.json" with { type: "json" };
import names from "./names.json" with { type: "json" };

export default { calendar, commentary, leagueMail, mail, names };
