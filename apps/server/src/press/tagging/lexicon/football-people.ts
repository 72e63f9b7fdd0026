import type { CueWords } from "./cue-words";

const veterans = `
  rei_pele maradona cruyff eusebio zidane ronaldinho romario zico rivaldo ibrahimovic beckenbauer
  iniesta casillas puyol gerard_pique busquets xavi_hernandez figo futre rui_costa nuno_gomes simao_sabrosa
  quaresma nani jardel mantorras luisao chalana vitor_baia diogo_jota jorge_costa pinto_da
  totti maldini buffon pirlo del_piero baggio baresi chiellini kroos hummels ozil klose
  schweinsteiger rooney gerrard scholes giggs shearer lineker gascoigne ferdinand keane carragher
  platini cantona ribery drogba eto_o eden_hazard sneijder robben van_persie van_basten gullit
 gareth_bale aguero tevez riquelme cafu roberto_carlos dani_alves robinho adriano_imperador
  parreira zagallo scolari felipao vanderlei tite dunga sampaoli van_gaal wenger ferguson`;

const benchAndBoard = `
  rui_borges ruben_amorim sergio_conceicao vitor_pereira vitor_bruno roger_schmidt joao_pereira
  roberto_martinez rui_vitoria paulo_bento carlos_queiroz jesualdo jose_peseiro rui_jorge
  luis_freire daniel_sousa artur_jorge pepa alvaro_pacheco vasco_seabra vasco_matos
  cesar_peixoto tiago_margarido ian_cathro hugo_oliveira ivo_vieira custodio_castro luis_pinto
  jose_mota jose_faria silaidopoulos vasco_botelho joao_henriques vitor_matos tiago_fernandes
  lito_vidigal ricardo_soares armando_evangelista sa_pinto pedro_martins pedro_caixinha
  renato_paiva abel_xavier bino_macaes joao_giao nelson_verissimo francisco_neto filipa_patao
  pedro_proenca reinaldo_teixeira fernando_gomes luciano_goncalves duarte_gomes joao_pinheiro
  luis_godinho fabio_verissimo soares_dias antonio_salvador mario_branco rui_pedro noronha_lopes
  fernando_madureira super_dragoes ceferin infantino samir_xaud ednaldo louzan tebas laporta`;

const women = `
  bonmati putellas paralluelo guijarro jenni_hermoso caldentey pajor hegerberg katoto wiegman
  kika_nazareth jessica_silva diana_silva ana_borges dolores_silva carole_costa telma_encarnacao
  andreia_norton tatiana_pinto patricia_morais catarina_amado navegadoras lionesses matildas
  alessia_russo chloe_kelly lucy_bronze leah_williamson sam_kerr rapinoe alex_morgan debinha
  arthur_elias montse_tome wendie_renard`;

/** People of football whom no squad lists. Their news often has no other sign of the sport. */
export const footballPeopleCues = {
  footballPerson: { all: `${veterans} ${benchAndBoard} ${women}` },
} satisfies Record<string, CueWords>;
