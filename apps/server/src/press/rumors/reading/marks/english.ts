import type { Marks } from "./mark";

export const english: Marks = {
  and: [/and|plus|then|who|which/],
  but: [/but|(al)?though|however|only (for|to)|(?<=, )yet|until(?= <[tpn])/],
  while: [/as|while|whilst|meanwhile|whereas|with(?= <[pn]\S+ (next|set|to|also|close|now))/],
  background: [/after|following|amid|despite|before|since|because|having/],
  asks: [
    /(?<=^|[:;|.!,-] )(will|has|have|is|are|can|could|should|did|does|do|would)(?= <[tpn])/,
    /whether|or not|true or false|fact or fiction|fact-? ?check\S*|(truth|facts) (about|behind|on)/,
    /asked (about|if)|what we know/,
  ],
  condition: [
    /if|unless|provid(ed|ing)|(as|so) long as|on (one |\S+ )?(conditions?|proviso)|(?<!^)when|only (when|after|once)/,
    /once(?= <[tpn]| they| he)|as soon as|depend\S*|hing(e|es|ing)|contingent|conditional|assuming/,
    /(subject to|pending)(?! (\S+ )?(medical|international|work|visa))|in (event|case)/,
    /must first|when they|should (they|he)/,
  ],
  opinion: [
    /pundits?|columnist|opinion|verdict|comment(?= :)|poll|vote/,
    /should(n 't)?|must|ought|needs? to|(?<!will )(has|have) to|urg(e|es|ed|ing)|advi[sc]\S*|recommend\S*/,
    /(tells?|told|warns?|warned|begs?|begged|calls? (on|for)|pleads?) (\S+ ){0,3}to|tipp?(s|ed)?/,
    /predict\S*|believ\S*|thinks?|reckons?|convinced|backs|backed to|bets?|suggest\S*|hints?/,
    /would (be|suit|make|love|fit)|(ideal|perfect) (signing|fit)|(right|wrong|mad|crazy) to/,
    /simulat\S*|supercomputer|imagin\S*|dream (xi|team|line-?up|window|summer)|football manager/,
  ],
  recollection: [
    /on this day|(remember|recall|reliv|revisit|reminisc)\S*|look(s|ing)? back|anniversary/,
    /throwback|flashback|nostalgia|retro|archive|(?<=^|: )(day|night|summer|time|year)(?= (that |when )?<)/,
    /(?<=^|: )when(?= <)|(years?|decades?|seasons) (ago|on|since|later)|(inside )?story (of|behind)/,
    /what (happened|became)|where are they now|back in (19|20)\d\d|as (teenager|boy|kid|child)/,
  ],
  untrue: [
    /fake|false(ly)?|hoax|prank|untrue|not true|nonsense|rubbish\S*|premature|anything but|wide of mark|baseless/,
    /by mistake|mistaken(ly)?|accidental(ly)?|wrongly|in error|hacked|jok(e|es|ed|ing)|april fools?/,
    /den(y|ies|ied|ial)|dismiss\S*|refut\S*|quash\S*|debunk\S*|play(s|ed)? down|cold water|laughs? off/,
  ],
  unsettled: [
    /unlikely|far (from|apart|off|away)|(long|some) way|miles|distant|elusive|in balance|doubts?/,
    /uncertain|unclear|unconfirmed|at risk|jeopardy|on hold|on ice|stall\S*|delay\S*|held up|snag|hitch/,
    /yet to|(not|no) (\S+ ){0,2}yet|still (no|to|not|waiting)|a?wait(s|ing)?|deadlock|impasse|stalemate/,
    /(in|within) (sight|reach)|hopes?|hopeful|optimis\S*|confiden\S*|(agreement|deal) (is )?(close|near|nears|likely|possible|expected|needed|sought)/,
    /rumou?r(s|ed)?|speculation|claims (he|they|that)|odds|favourites?|chances?|option to(?! (buy|make))|first refusal/,
  ],
  failure: [
    /fail\S*|collaps\S*|(fell|falls?|fallen) (through|apart)|br(oke|eaks?|oken) down|unable|cannot/,
    /call(s|ed)? off|(is|now|move|deal|transfer) off|cancel\S*|halt\S*|hijacked|scrap\S*|abort\S*|abandon\S*|scupper\S*/,
    /(pull|back|drop)(s|ed|ped)? out|pull\S* plug|walk\S* away|withdr\S*|u-turn|reneg(e|es|ed)|t(ears?|ore|orn) up/,
    /miss\S* out|los(e|es|t|ing) (out|race)|block(s|ed)?|veto\S*|dead|in tatters|chang\S+ (of )?(mind|heart)/,
    /refus\S*|reject\S*|turn(s|ed)? down|snub\S*|declin\S*|says? no|struggl\S*/,
  ],
  past: [
    /almost|nearly|came (\S+ )?close|once(?! (again|more))|previously|(could|would|might) have/,
    /had(?= (\S+ )?(agreed|signed|joined|reached|deal|agreement|medical))|(was|were) (set|close|about|due|poised)/,
    /(?<!(born|expires|expiring|ends|out) )in (summer of |january |july )?(19|20)\d\d/,
    /last (summer|year|season|winter|january)|months ago/,
  ],
  hope: [
    /could|may|might|would|can|likely|possibl[ey]|perhaps|maybe|probabl[ey]|apparently|allegedly/,
    /hop(e|es|ed|ing)|expect\S*|aim(s|ing)?|plan(s|ning)?|tr(y|ies|ying)|attempt\S*|seek\S*|bid to|wish\S*/,
    /ready|willing|prepared|open to|eager|desperate|determined|dream(s|ing)|fear\S*|threat\S*|need(s|ed)?/,
    /(work|mov|edg|inch|head)\S* towards?|work\S* (on|to)|(steps?|days?|hours) (away )?from|chance/,
  ],
  onlooker: [/fans?|supporters|legend|icon|hero|expert/],
  negation: [/not|no|never|\S+ 't|nor|neither|without|nothing|nobody|none|zero|lack/],
  infinitive: [/to(?! <)/],
  speech: [/says?|said|claims?|insists?|tells?|sure|certain|promis\S*|vows?|admits?/],
  questionWord: [/what|who|how|why|where|which|but|so|and/],
  plain: [
    /is|are|has|have|been|be|he|they|on|as|until|over|between|after|this|it|who|why|ahead/,
    /now|finally|already|just|also|today|tomorrow|tonight|\S+day|week|summer|morning|report(s|edly)?|according to/,
    /breaking|exclusive|latest|news|update|new|first|second|third|full|total|verbal(ly)?|principle|record|shock|surprise/,
    /club|clubs|side|giants?|champions|promoted|league|young|veteran|contract|years?|seasons?|worth|undergo\S*|pass(es|ed)?|become|subject/,
  ],
  dealNoun: [/agreement|(?<=^|as |'s )agreed|personal terms|medicals?|done deal/],
  reached: [
    /(reach|strike|struck|find|found|have|has|pass|undergo|complete)\S*( \S+)?(?= (agreement|personal terms|medical))/,
  ],
  renewal: [
    /(new|fresh|improved|bumper) (\S+ ){0,3}(contract|terms)|new (\S+-(year|term) |<team> |<money> )*deal/,
    /exten(d|ds|ded|ding|sion)|renew\S*|(commit|pledg)\S* (\S+ )?(future|to <team>)|ties? down|tied down/,
    /(\S+ more|another( \S+)?|further \S+|extra) (years?|seasons?)|(to|will) (stay|remain)|stay(s|ing)/,
    /first (professional|pro|senior) (contract|deal)|pay (rise|cut)|re-signs?/,
  ],
  business: [
    /(sponsor|partner)\S*|naming rights|(tv|broadcast|media|image) (rights|deal)|takeover|stake|invest(ors?|ment)/,
    /(kit|shirt|boot|sleeve|commercial|endorsement|book) (deal|supplier|contract)|ambassador|agency|representation/,
    /stadium|ground-?shar\S*|training ground|(play|host|stage) (\S+ ){0,3}(games?|matches|fixtures|ties)|lease/,
    /friendly|friendlies|tour|tickets?|documentary|settlement|compensation|autographs?|charity|nike|adidas|puma/,
    /(to )?train(s|ing)? with|(joins?|returns? to) (\S+ )?(training|camp|squad|team-?mates)/,
  ],
  job: [
    /((head|assistant|first-team|goalkeeping|set-piece|academy|fitness) )?coach(es)?|manager|boss|assistant/,
    /((sporting|technical|football) )?director( of \S+)?|head of \S+|chief( \S+)?|ceo|executive/,
    /president|chairman|owner|scout|analyst|physio|doctor|recruitment|take charge|(coaching|backroom) (staff|team|role)|dugout/,
  ],
  role: [/as|to (be|become)|new|for|appoint\S*|hir(e|es|ed)|names?/],
  newClub: [
    /(re)?join\S*|transfers?|moves?|switch|loan\S*|permanent(ly)?|signing|arriv\S*|from|fee|<money>/,
    /buys?|bought|recruit\S*|(?<=<team> (have )?)sign(ed)?|free agent|medical|leav\S*|returns?/,
  ],
  beforeBystander: [
    /replac(e|es|ing)|(replacement|successor|alternative|cover|heir|competition) (for|to|of)|succeed/,
    /(brother|son|father|cousin|agent|friend|team-?mate) of|new|next|like|instead of|ahead of|alongside|(?<=^|: )after/,
  ],
  afterBystander: [
    /('s )?(replacement|successor|alternative|cover|understudy|heir|brother|son|father|cousin|team-?mate)/,
  ],
};
