import type { Wording } from "./wording";

export const english: Wording = {
  articles: ["the", "a", "an", "their", "his", "its"],
  cues: {
    signs: [
      /signs?(?! (of|up))|signed|re-sign(s|ed)?|complete[sd]?( signing| move| deal| transfer)?/,
      /seal(s|ed)?|land(s|ed)|buys|bought|acquire[sd]|snaps? up|secure[sd]|brings? in/,
      /unveil(s|ed)?|recruit(s|ed)|capture[sd]|finali[sz]e[sd]|wrap(s|ped)? up|welcomes?(?= <[pn])/,
      // A club takes a plural verb.
      /(?<=<team> )(buy|land|secure|recruit|snap up|bring in|pay)/,
    ],
    joins: [
      /(re)?join(s|ed)|(?<=<[pn]\S+ and <[pn]\S+ )join|signs for|signed for|moves (to|from)|moved to|returns to/,
      /(completes|completed|makes|seals|finali[sz]es) (\S+ ){0,2}(move|switch|transfer|return) to|pens?/,
      /penned|switches to|after (joining|signing for)/,
    ],
    sells: [
      /sells?|sold|loans|loaned|(sends?|sent)(?! (\S+ ){0,2}(bid|offer|proposal|contract|message|warning|scouts?))|offload(s|ed)?|transfers(?= <| \S+ <)/,
      /release[sd]|(?<=<team> )loan(?= <[pn])/,
    ],
    leaves: [
      /(leaves|left)(?! (back|wing)| <\S+ \S+(ing|ed)(?![^ ]))|departs?|departed|quits/,
      /part(s|ed)? (company|ways)/,
    ],
    announces: [/announc(e|es|ed)|confirm(s|ed)?/],
    official: [/official(ly)?(?! (bid|offer|approach|talks|contact))|done deal/],
    newcomer: [
      /new (signing|boy|recruit|arrival)|(?<!(make|become|be) (\S+ ){0,2})(summer|record) signing|presented/,
    ],
    agreed: [
      /(have )?agree[sd]?( (deal|fee|terms|personal terms))?|agreement|accept(s|ed)?/,
      /here we go|(reach|strike)\S* (\S+ )?(deal|agreement)|struck|personal terms/,
      /(trigger|activat)\S*/,
    ],
    imminent: [
      /set (to|for)|poised to|about to|imminent|will(?= (join|sign|move|become) )/,
      /ahead of (\S+ )?(move|transfer|switch)|on way to|heading (to|for)/,
    ],
    medical: [/medicals?|arriv(es|ed|e) in|lands in|fl(y|ies|ying) (in|to)|travels/],
    close: [
      /(clos(e|er|es|ing)|near(s|ing)?)( in)? (to|on)( (full |total )?(agree\S*|sign\S*|seal\S*|complet\S*))?/,
      /near(s|ing)|on (verge|brink) of|edg\S* closer|finali[sz](e|ing)|advanc\S*|progress\S*|expected to|on track to/,
    ],
    talks: [/talks|negotiat\S*|discuss\S*|in contact|meeting|working on/],
    bid: [/bids?|offers?|offered|proposal|tabled?|submit\S*|lodge[sd]?/],
    rejects: [/reject\S*|turn(s|ed)? down|knock(s|ed)? back|rebuff\S*|refus\S*|snub\S*/],
    wants: [
      /interest(ed)?( in)?|targets?|targeting|eyes?|eyeing|wants?|keen( on)?|monitor\S*/,
      /track\S*|chas(e|es|ing)|pursu\S*|consider\S*|explor\S*|[ei]nquir\S*|approach\S*/,
      /plot\S*|race|weigh\S*|identif\S*|scout\S*|sights( on)?|offered to|keeping tabs|circl\S*/,
      /looking (at|to)|hop(e|es|ing) to|prepar\S* (\S+ ){0,2}(bid|offer|move)/,
      /set to (submit|make|bid)|swoop|raid|admirers?|join race|push\S* (for|to)|turn\S* to/,
    ],
    wanted: [
      /linked( with| to)?|links|wanted by|attract\S*|radar|shortlist|sought after|rumou?r\S*/,
      /gossip/,
    ],
    stalls: [/stall\S*|doubt|at risk|on hold|setback|blow|complicated|deadlock/],
    denies: [
      /den(y|ies|ied)|rule[sd]? out|collaps\S*|(is|now|move|deal|transfer|called) off/,
      /(leaves?|quits?|exits?) race|(pull|drop)(s|p?ed)? out|(fell|falls?|fallen) through|not for sale/,
      /no (intention|interest|plans|move|deal)/,
      /not(?= (interested|pursuing|join|sign|sell|leav|be (sold|joining|leaving)))/,
      /(end|drop|abandon|cool)\S* (\S+ ){0,3}(pursuit|interest|talks|negotiations)|walk\S* away|withdr\S*/,
      /dismiss\S*|failed|won 't|br(oke|eaks?|oken) (down|off( talks| negotiations)?)|miss\S* out|backed away|gives? up/,
    ],
    stays: [/stay(s|ing)?|remains? at|keep|stand firm/],
    renews: [/new (\S+ ){0,2}contract|new deal|exten(d|ds|ded|sion)|renew\S*/],
    toSign: [
      /to (sign|land|buy|bring in|complete|seal|secure|confirm|announce)|signing( of)?/,
      /(move|deal|swoop) for|purchase( of)?|(arrival|capture) of/,
    ],
    toJoin: [
      /(to )?(re)?join|(re)?join(ing)?|to sign for/,
      /(move|switch|transfer|return|loan) to/,
    ],
    toLeave: [
      /leave|leaving|exit|departure|(to )?(sell|send)|selling|sale|away from|cash in|move away/,
    ],
    needs: [/reinforcements?|strengthen|bolster|in (search|need) of/],
    future: [/future/],
    unnamedClubs: [/(several|other|many|two|three) (\S+ )?clubs|suitors?/],
    move: [/moves?|transfer|deal|switch|fee/],
    asks: [/asking price|price tag|price|valu(e|es|ed|ation)|demand\S*/],
    loan: [/(on )?loan|season-long|loanee/],
    free: [/free (transfer|agent)|on free|for free|free of charge/],
    permanent: [/permanent(ly)?/],
    clause: [/clause|option|obligation|add-ons|sell-on/],
    wages: [
      /salary|wages?|earn\S*|(per )?(week|season|year)(?<=<money> (\) )?(per )?\S+)|combined/,
    ],
    not: [/not|no|never|\S+n 't|yet to/],
    maybe: [/could|may|might|would|should|if|report(ed)?ly|possible|potential|likely/],
    from: [/from/],
    former: [/former|ex|old club/],
    rival: [/rivals?|competition|hijack\S*|beat(s|en)?|amid|despite|instead of|over(?= <team>)/],
    replaces: [/replac\S*|successor|alternative|after|following/],
    position: [
      /strikers?|forwards?|wingers?|midfielders?|defenders?|(goal)?keeper/,
      /(centre|full|left|right|wing)[- ](back|half|forward)|attacker|playmaker|captain/,
      /skipper|stars?|talent|starlet|youngster|teenager|wonderkid|prospect|international|ace/,
      /duo|pair|player|outcast|\d\d-year-old/,
    ],
    staff: [
      /boss|manager|(head )?coach|director|president|chairman|chief|ceo|owner|agent|pundit/,
      /legend/,
    ],
    source: [/according to|says?|said|reports?|claims?|reveals?|journalist|expert/],
  },
  hints: {
    market: "transfers window deadline_day recruitment",
    move: "land capture buy landing poach* lure acquire* recruiting",
    newcomer: "signings arrival* recruit addition*",
    arrival: "arrive* heading heads_to return returns",
    loan: "loans loaned",
    pursuit:
      "link tabs suitor* hijack* battle_for alternative* replacement* wanted frontrunner* in_demand lining_up tipped_to wishlist",
    wish: "want wants could would",
    deal: "deals swap done_deal buy_back",
    exit: "depart* terminat* outgoing* wantaway quit surplus for_sale lets_go exodus",
    future: "where_next futures not_for remain",
    nearing: "verge",
    official: "complete* seal* unveil*",
    money: "€ £ $ million* millon* milho* milhao euros kilos",
    contract: "contract contrat contrato",
    renewal:
      "contract_offer new_five new_six new_four new_three new_long improved new_two fresh_terms contract_talks first_professional pay_cut commits committed",
    staff:
      "coaches managers managerial sacked sack appoint* referee job interim dugout assistant successor sacking",
    unveiling: "unveiled presented presentation first_words first_interview new_signing debut",
    roundUp: "gossip papers round_up roundup tracker transfer_news rumours",
    successor: "replace* successor",
    agent: "agent agente empresario representante entourage",
    business:
      "sponsor* invest* takeover stake owner* consortium ticket* kit kits shirt fpl fantasy broadcast* stadium court",
  },
};
